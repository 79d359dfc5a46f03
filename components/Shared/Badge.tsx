import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/lib/constants/theme';
import { useTheme } from '@/lib/hooks/shared/useTheme';
import { AppText } from './AppText';

export const TINT_OF = { accentText: 'accentTint', good: 'goodTint', warning: 'warningTint', bad: 'badTint' } as const;

export function Badge({ label, tone = 'accentText' }: { label: string; tone?: keyof typeof TINT_OF }) {
  return (
    <View style={[styles.badge, { backgroundColor: useTheme()[TINT_OF[tone]] }]}>
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADIUS.pill } });
