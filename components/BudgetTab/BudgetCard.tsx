import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Badge } from '@/components/Shared/Badge';
import { Card } from '@/components/Shared/Card';
import { Icon, IconTile } from '@/components/Shared/Icon';
import { Tappable } from '@/components/Shared/Tappable';
import type { BudgetLine } from '@/lib/domain/budgets/budget';
import { formatMoney, formatUnconverted } from '@/lib/domain/money/format';
import { countOf } from '@/lib/domain/text';
import { useTheme } from '@/lib/hooks/shared/useTheme';
import type { CurrencyCode } from '@/types/basics';
import { Meter } from './Meter';
import { useStyles } from './style';

interface Props {
  line: BudgetLine;
  home: CurrencyCode;
  onEdit: () => void;
  onList: () => void;
}

export function BudgetCard({ line, home, onEdit, onList }: Props) {
  const styles = useStyles();
  const { bad } = useTheme();
  const { category, spent, total, typed, status } = line;
  const tone = status?.isOver ? 'bad' : undefined;
  const unconverted = total && formatUnconverted(total, home);
  const budget = status ? formatMoney(status.budget, home) : typed && formatMoney(typed.amount, typed.currency, home);
  const count = total && countOf(total.count, 'expense');
  return (
    <Card style={[styles.card, status?.isOver && styles.overCard]}>
      <Tappable
        onPress={onEdit}
        accessibilityHint="Edits the budget"
        style={[styles.figures, (status ?? total) && styles.aboveFoot]}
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
            {status ? (
              <View style={styles.remaining}>
                <AppText variant="amount" tone={tone}>
                  {formatMoney(status.remaining, home)}
                </AppText>
                <AppText variant="caption" tone={tone}>
                  {status.isOver ? 'Over budget' : 'remaining'}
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
        {unconverted && (
          <AppText variant="caption" tone="warning">
            {unconverted}
          </AppText>
        )}
      </Tappable>
      {(status ?? total) && (
        <View style={styles.foot}>
          <View style={styles.fills}>
            {status && <Meter fraction={status.used} color={tone ? bad : category.color} />}
          </View>
          {count && (
            <Tappable aria-label={`${count} in ${category.name}`} onPress={onList} style={styles.link}>
              <AppText variant="caption" style={styles.shrinks}>
                {count}
              </AppText>
              <Icon name="chevron-forward" size={14} tone="secondary" />
            </Tappable>
          )}
        </View>
      )}
    </Card>
  );
}
