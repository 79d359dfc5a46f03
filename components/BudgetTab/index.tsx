import { UnconvertedNote } from '@/components/Rates/UnconvertedNote';
import { Loading } from '@/components/Shared/Loading';
import { TabPage } from '@/components/Shared/Screen';
import { useBudgets } from '@/lib/hooks/budgets/useBudgets';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import { useToday } from '@/lib/hooks/shared/useToday';
import type { ExpenseFilter } from '@/types/expense';
import type { Trip } from '@/types/trip';
import { BelowTheFold } from './BelowTheFold';
import { Breakdown } from './Breakdown';
import { BudgetCard } from './BudgetCard';
import { BudgetSheet, type BudgetSubject } from './BudgetSheet';
import { Days } from './Days';
import { EndDateOffer } from './EndDateOffer';
import { Overview } from './Overview';

export function BudgetTab({ trip }: { trip: Trip }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const budgets = useBudgets(trip);
  const sheet = useSheet<BudgetSubject>();
  if (!budgets) return <Loading />;
  const { lines, whole, total, days } = budgets;
  const home = trip.homeCurrency;
  const hasBudget = days.budget !== null;
  const list = (filter: ExpenseFilter) =>
    navigation.popTo('Trip', { tripId: trip.id, screen: 'Expenses', params: { filter } });
  return (
    <TabPage>
      <Overview {...budgets} home={home} onEditTotal={() => sheet.open(whole)} />
      <UnconvertedNote trip={trip} total={total} />
      {hasBudget && <EndDateOffer trip={trip} today={today} message="A daily allowance needs the trip’s last day." />}
      {lines.map((line) => (
        <BudgetCard
          key={line.category.id}
          line={line}
          home={home}
          onEdit={() => sheet.open(line)}
          onList={() => list({ by: 'category', categoryId: line.category.id })}
        />
      ))}
      <BelowTheFold>
        {(hasBudget || total.count > 0) && (
          <Days trip={days} total={total} hasTotalBudget={whole.typed !== null} today={today} onList={list} />
        )}
        {!hasBudget && total.count > 0 && (
          <EndDateOffer trip={trip} today={today} message="A forecast needs the trip’s last day." />
        )}
        <Breakdown trip={trip} onList={list} />
      </BelowTheFold>
      {sheet.subject && <BudgetSheet control={sheet} trip={trip} line={sheet.subject} />}
    </TabPage>
  );
}
