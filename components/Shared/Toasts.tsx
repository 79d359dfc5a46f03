import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { RADIUS, SIZE } from '@/lib/constants/theme';
import { usePageInsets } from '@/lib/hooks/shared/usePageInsets';
import { themedStyles } from '@/lib/hooks/shared/useTheme';
import { ShowToastContext, useToast, type Toast } from '@/lib/hooks/shared/useToast';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const GLANCE_MS = 3500;
const GLANCE_LENGTH = 50;
const READ_AND_ACT_MS = 8000;

const CurrentToast = createContext<Toast | null>(null);

export const IsUnderSheet = createContext(false);

const takesAGlance = ({ message, isError, action }: Toast) => !isError && !action && message.length <= GLANCE_LENGTH;

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), takesAGlance(toast) ? GLANCE_MS : READ_AND_ACT_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ShowToastContext value={setToast}>
      <CurrentToast value={toast}>{children}</CurrentToast>
    </ShowToastContext>
  );
}

function ToastBody({ toast }: { toast: Toast }) {
  const { message, isError, action } = toast;
  const styles = useStyles();
  const show = useToast();
  return (
    <View style={[styles.toast, !action && styles.seeThrough]} role="alert">
      {isError && <Icon name="alert-circle" tone="bad" />}
      <AppText style={[styles.message, takesAGlance(toast) && styles.glance]}>{message}</AppText>
      {action && (
        <Button
          kind="quiet"
          label={action.label}
          onPress={() => {
            show(null);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

/** On the header's bar, where it hides no content: a toast that takes a glance, and any toast over a sheet. */
export function TopToast({ isOverSheet }: { isOverSheet: boolean }) {
  const styles = useStyles();
  const toast = use(CurrentToast);
  const { header } = usePageInsets();
  if (!toast || !(isOverSheet || takesAGlance(toast))) return null;
  return (
    <View style={[styles.place, styles.onHeader, { top: header - SIZE.header }]}>
      <ToastBody toast={toast} />
    </View>
  );
}

/** Where a screen makes room, above its own buttons, for a toast that has to be read or acted on. */
export function ToastSlot() {
  const styles = useStyles();
  const toast = use(CurrentToast);
  const isUnderSheet = use(IsUnderSheet);
  if (!useIsFocused() || isUnderSheet || !toast || takesAGlance(toast)) return null;
  return (
    <View style={styles.place}>
      <ToastBody toast={toast} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { paddingHorizontal: SIZE.gutter, paddingVertical: 4, pointerEvents: 'box-none' },
  onHeader: { position: 'absolute', left: 0, right: 0, minHeight: SIZE.header, justifyContent: 'center' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZE.touch + 2,
    paddingHorizontal: 18,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.accentEdge,
    backgroundColor: colors.raised,
    boxShadow: colors.shadow,
  },
  seeThrough: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 11 },
  glance: { paddingVertical: 4, textAlign: 'center' },
}));
