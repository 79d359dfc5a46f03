import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Badge } from '@/components/Shared/Badge';
import { TappableCard } from '@/components/Shared/Card';
import { IconTile } from '@/components/Shared/Icon';
import type { BudgetLine } from '@/lib/domain/budget';
import { formatMoney, formatUnconverted } from '@/lib/domain/money/format';
import { useTheme } from '@/lib/hooks/useTheme';
import type { CurrencyCode } from '@/types/basics';
import { useStyles } from './style';

export function BudgetCard({ line, home, onPress }: { line: BudgetLine; home: CurrencyCode; onPress: () => void }) {
  const styles = useStyles();
  const { bad } = useTheme();
  const { category, spent, total, typed, standing } = line;
  const tone = standing?.isOver ? 'bad' : undefined;
  const unconverted = total && formatUnconverted(total, home);
  const budget = standing
    ? formatMoney(standing.budget, home)
    : typed && formatMoney(typed.amount, typed.currency, home);
  return (
    <TappableCard
      onPress={onPress}
      accessibilityHint="Edits the budget"
      style={[styles.card, standing?.isOver && styles.overCard]}
    >
      <View style={styles.top}>
        <IconTile {...category} />
        <View style={styles.columns}>
          <View style={styles.words}>
            <AppText variant="name" tone={tone}>
              {category.name}
            </AppText>
            <AppText variant="caption">{`${formatMoney(spent, home)} ${budget ? `of ${budget}` : 'spent'}`}</AppText>
          </View>
          {standing ? (
            <View style={styles.remaining}>
              <AppText variant="amount" tone={tone}>
                {formatMoney(standing.remaining, home)}
              </AppText>
              <AppText variant="caption" tone={tone}>
                {standing.isOver ? 'Over budget' : 'remaining'}
              </AppText>
            </View>
          ) : typed ? (
            <Badge label="Rate missing" tone="warning" />
          ) : (
            <AppText variant="control" tone="accentText">
              Set budget
            </AppText>
          )}
        </View>
      </View>
      {standing && (
        <View style={styles.track}>
          <View
            style={[styles.bar, { width: `${100 * standing.used}%`, backgroundColor: tone ? bad : category.color }]}
          />
        </View>
      )}
      {unconverted && (
        <AppText variant="caption" tone="warning">
          {unconverted}
        </AppText>
      )}
    </TappableCard>
  );
}
