import { lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { fontSizeToFit, Stat } from '@/components/Shared/Headline';
import type { BudgetLine, Standing } from '@/lib/domain/budget';
import { formatMoney } from '@/lib/domain/money/format';
import { countOf } from '@/lib/domain/text';
import { useTheme } from '@/lib/hooks/useTheme';
import type { CurrencyCode } from '@/types/basics';
import type { Total } from '@/types/expense';
import { DONUT, useStyles } from './style';

const Donut = lazy(() => import('./Donut'));

interface Props {
  lines: BudgetLine[];
  overall: Standing | null;
  total: Total;
  home: CurrencyCode;
}

/** Spending by category in a ring, whose unfilled part is what the budgets have left. */
export function Overview({ lines, overall, total, home }: Props) {
  const styles = useStyles();
  const { hairline } = useTheme();
  const spent = formatMoney(total.converted, home);
  const unrated = lines.filter(({ typed, standing }) => typed && !standing).length;
  const slices = [
    ...lines.map((line) => ({ value: Number(line.spent), color: line.category.color })),
    { value: Number(overall?.remaining ?? 0), color: hairline },
  ].filter(({ value }) => value > 0);
  return (
    <View style={styles.overview}>
      <View accessible style={styles.donut}>
        <View style={styles.ring} aria-hidden>
          {/* The cards below hold the same figures, should the chart fail to load. */}
          <ErrorBoundary fallback={null}>
            <Suspense>
              <Donut slices={slices} />
            </Suspense>
          </ErrorBoundary>
        </View>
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
      {overall && (
        <View style={styles.stats}>
          <Stat label="All budgets" value={formatMoney(overall.budget, home)} />
          <Stat
            label="Left in them"
            value={formatMoney(overall.remaining, home)}
            tone={overall.isOver ? 'bad' : 'good'}
          />
        </View>
      )}
      {(unrated > 0 || !overall) && (
        <AppText tone="secondary" isCentered>
          {unrated > 0
            ? `Waiting for a rate into ${home}: ${countOf(unrated, 'budget')}.`
            : 'Tap a category to give it a budget.'}
        </AppText>
      )}
    </View>
  );
}
