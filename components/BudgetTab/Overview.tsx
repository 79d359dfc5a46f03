import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { fontSizeToFit, Stat } from '@/components/Shared/Headline';
import { formatFraction, ranked } from '@/lib/domain/budgets/breakdown';
import type { Budgeted, BudgetLine, BudgetStatus } from '@/lib/domain/budgets/budget';
import { formatMoney } from '@/lib/domain/money/format';
import { countOf } from '@/lib/domain/text';
import { useTheme } from '@/lib/hooks/shared/useTheme';
import type { CurrencyCode } from '@/types/basics';
import { Donut, Drawing } from './LazyCharts';
import { Legend } from './Legend';
import { DONUT, useStyles } from './style';

interface Props {
  lines: BudgetLine[];
  whole: Budgeted;
  overall: BudgetStatus | null;
  home: CurrencyCode;
  onEditTotal: () => void;
}

/** Spending by category in a ring, whose unfilled part is what the budget has left. */
export function Overview({ lines, whole, overall, home, onEditTotal }: Props) {
  const styles = useStyles();
  const { hairline } = useTheme();
  const spent = formatMoney(whole.spent, home);
  const status = whole.typed ? whole.status : overall;
  const unrated = [whole, ...lines].filter((each) => each.typed && !each.status).length;
  const slices = ranked(lines, (line) => line.spent)
    .filter(({ fraction }) => fraction > 0)
    .map(({ category: { name, color }, ...line }) => ({
      color,
      value: Number(line.spent),
      label: `${name} ${formatFraction(line.fraction)}`,
    }));
  const unspent = Number(status?.remaining ?? 0);
  const ring = unspent > 0 ? [...slices, { value: unspent, color: hairline, label: 'Not yet spent' }] : slices;
  return (
    <View style={styles.overview}>
      <View accessible style={styles.donut}>
        <Drawing>
          <Donut slices={ring} />
        </Drawing>
        <AppText variant="label" maxFontSizeMultiplier={1}>
          Spent
        </AppText>
        <AppText
          variant="hero"
          maxFontSizeMultiplier={1}
          style={{ fontSize: fontSizeToFit(spent, 1.8 * DONUT.hole), letterSpacing: -0.5 }}
        >
          {spent}
        </AppText>
      </View>
      {slices.length > 0 && <Legend entries={ring} />}
      {status && (
        <View style={styles.stats}>
          <Stat
            label={whole.typed ? 'Total budget' : 'All budgets'}
            value={formatMoney(status.budget, home)}
            onPress={whole.typed ? onEditTotal : undefined}
          />
          <Stat
            label={whole.typed ? 'Left in it' : 'Left in them'}
            value={formatMoney(status.remaining, home)}
            tone={status.isOver ? 'bad' : 'good'}
          />
        </View>
      )}
      {unrated > 0 && (
        <AppText tone="secondary" isCentered>
          {`Waiting for a rate into ${home}: ${countOf(unrated, 'budget')}.`}
        </AppText>
      )}
      {!whole.status && (
        <Button
          kind="quiet"
          label={whole.typed ? 'Edit the total budget' : 'Set a total budget'}
          onPress={onEditTotal}
          style={styles.offer}
        />
      )}
    </View>
  );
}
