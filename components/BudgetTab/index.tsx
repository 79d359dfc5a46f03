import { UnconvertedNote } from '@/components/Rates/UnconvertedNote';
import { Loading } from '@/components/Shared/Loading';
import { TabPage } from '@/components/Shared/Screen';
import type { BudgetLine } from '@/lib/domain/budget';
import { useBudgets } from '@/lib/hooks/useBudgets';
import { useSheet } from '@/lib/hooks/useSheet';
import type { Trip } from '@/types/trip';
import { BudgetCard } from './BudgetCard';
import { BudgetSheet } from './BudgetSheet';
import { Overview } from './Overview';

export function BudgetTab({ trip }: { trip: Trip }) {
  const budgets = useBudgets(trip);
  const sheet = useSheet<BudgetLine>();
  if (!budgets) return <Loading />;
  return (
    <TabPage>
      <Overview {...budgets} home={trip.homeCurrency} />
      <UnconvertedNote trip={trip} total={budgets.total} />
      {budgets.lines.map((line) => (
        <BudgetCard key={line.category.id} line={line} home={trip.homeCurrency} onPress={() => sheet.open(line)} />
      ))}
      {sheet.subject && <BudgetSheet control={sheet} trip={trip} line={sheet.subject} />}
    </TabPage>
  );
}
