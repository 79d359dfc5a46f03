import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { RADIUS, SIZE } from '@/lib/constants/theme';
import { usePageInsets } from '@/lib/hooks/usePageInsets';
import { themedStyles } from '@/lib/hooks/useTheme';
import { ShowToastContext, useToast, type Toast } from '@/lib/hooks/useToast';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const GLANCE_MS = 3500;
const READ_AND_ACT_MS = 8000;

const CurrentToast = createContext<Toast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.isError || toast.action ? READ_AND_ACT_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ShowToastContext value={setToast}>
      <CurrentToast value={toast}>{children}</CurrentToast>
    </ShowToastContext>
  );
}

export function ToastView() {
  const styles = useStyles();
  const show = useToast();
  const toast = use(CurrentToast);
  const { header } = usePageInsets();
  if (!toast) return null;
  const { message, isError, action } = toast;
  return (
    <View style={[styles.place, { top: header + 8 }]}>
      <View style={[styles.toast, !action && styles.seeThrough]} role="alert">
        {isError && <Icon name="alert-circle" tone="bad" />}
        <AppText style={styles.message}>{message}</AppText>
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
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    position: 'absolute',
    left: SIZE.gutter,
    right: SIZE.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '100%',
    paddingHorizontal: 18,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.accentEdge,
    backgroundColor: colors.raised,
    boxShadow: colors.shadow,
  },
  seeThrough: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: 13 },
}));
