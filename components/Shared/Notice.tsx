import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/lib/constants/theme';
import { useTheme } from '@/lib/hooks/shared/useTheme';
import { AppText } from './AppText';
import { TINT_OF } from './Badge';
import { Icon, type IconName } from './Icon';

interface Props {
  /** Nothing shows without one, so an action's `error` can be passed as it is. */
  message: string | null | undefined;
  tone?: keyof typeof TINT_OF;
  icon?: IconName;
  /** Its buttons. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'accentText', icon, children }: Props) {
  const colors = useTheme();
  if (!message) return null;
  return (
    <View style={[styles.notice, { backgroundColor: colors[TINT_OF[tone]] }]}>
      <View style={styles.line} role={tone === 'bad' ? 'alert' : undefined}>
        <Icon
          name={icon ?? (tone === 'accentText' ? 'information-circle-outline' : 'alert-circle-outline')}
          tone={tone}
        />
        <AppText variant="caption" tone="text" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: RADIUS.tile + 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', marginBottom: -8 },
});
