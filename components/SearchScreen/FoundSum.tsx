import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { formatMoney, formatUnconverted } from '@/lib/domain/money/format';
import { countOf } from '@/lib/domain/text';
import type { HomeTotal } from '@/types/search';
import { useStyles } from './style';

export function FoundSum({ count, totals }: { count: number; totals: HomeTotal[] }) {
  const styles = useStyles();
  // Among several home currencies, none may have "$" to itself.
  const sole = totals.length === 1 ? (totals[0]?.home ?? '') : '';
  const found = countOf(count, 'expense');
  const sum = totals.map(({ home, total }) => formatMoney(total.converted, home, sole)).join(' + ');
  const unconverted = formatUnconverted(
    {
      unconvertedCount: totals.reduce((all, { total }) => all + total.unconvertedCount, 0),
      unconverted: totals.flatMap(({ total }) => total.unconverted),
    },
    sole,
  );
  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(found);
  }, [found]);
  return (
    <View accessible aria-live="polite" testID="found-sum" style={styles.sum}>
      <AppText variant="label">{found}</AppText>
      <AppText variant="hero" isCentered maxFontSizeMultiplier={1} style={styles.sumFigure}>
        {sum}
      </AppText>
      {unconverted && (
        <AppText variant="caption" tone="warning" isCentered>
          {unconverted}
        </AppText>
      )}
    </View>
  );
}
