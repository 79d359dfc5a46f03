import { formatMoney } from '@/lib/domain/money/format';
import { useLeftToday } from '@/lib/hooks/budgets/queries';
import { useToday } from '@/lib/hooks/shared/useToday';
import type { Trip } from '@/types/trip';
import { useDayTotal, useTripTotal } from './queries';

/** The Expenses tab's large figure, and the one on the tile below it. Undefined until it is known which leads. */
export function useLedgerFigures(trip: Trip) {
  const home = trip.homeCurrency;
  const today = useToday();
  const total = useTripTotal(trip.id);
  const todays = useDayTotal(trip.id, today);
  const budget = useLeftToday(trip, today);
  if (!total || budget === undefined) return undefined;

  const whole = { label: 'Total spent', value: formatMoney(total.converted, home) };
  if (!budget) {
    const detail = todays?.unconvertedCount ? `+${todays.unconvertedCount} without a rate` : null;
    const tile = { label: 'Spent today', value: formatMoney(todays?.converted ?? '0', home), detail };
    return { total, lead: whole, tile: total.count > 0 ? tile : null };
  }
  const { left, local } = budget;
  const lead = {
    label: 'Left today',
    value: formatMoney(left, home),
    aside: local && formatMoney(local.amount, local.currency, home),
    tone: left.startsWith('-') ? ('bad' as const) : undefined,
  };
  return { total, lead, tile: whole };
}
