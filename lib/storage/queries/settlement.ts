import { CASH_METHOD_ID } from '@/lib/constants/seeds';
import { settle, type TripMoney } from '@/lib/domain/settlement/settle';
import type { CurrencyCode, Id } from '@/types/basics';
import type { Settlement } from '@/types/settlement';
import { shownAmountOf, signed } from '../migrations/second/shownAmounts';
import type { Reader } from '../reader';
import { expenseGroups } from './expenseGroups';
import { exactSum, readSum, tripTotal } from './totals';
import { requireTrip, tripHasFund } from './trips';

const SHOWN = signed('expenses', shownAmountOf('expenses'));

async function fundSpending(ledger: Reader, tripId: Id): Promise<TripMoney['fund']> {
  if (!(await tripHasFund(ledger, tripId))) return null;
  const rows = await ledger.select<{
    currency: CurrencyCode;
    sum: string;
    charged: string | null;
    unconverted: number;
  }>(
    `SELECT currency, ${exactSum('amount')} AS sum, ${exactSum('atHome')} AS charged,
       SUM(convertedAmount IS NULL) AS unconverted
     FROM (SELECT currency, ${signed('expenses', 'amount')} AS amount, convertedAmount, IIF(paymentMethodId = ?, NULL, ${SHOWN}) AS atHome
           FROM expenses WHERE tripId = ? AND payerId = 'fund')
     GROUP BY currency, atHome IS NULL`,
    [CASH_METHOD_ID, tripId],
  );
  return {
    spent: rows.map(({ currency, sum, charged }) => ({
      currency,
      amount: readSum(sum),
      charged: charged && readSum(charged),
    })),
    unconvertedCount: rows.reduce((count, { unconverted }) => count + unconverted, 0),
    exchanges: await ledger.find('exchanges', 'WHERE tripId = ? ORDER BY day, rowid', [tripId]),
  };
}

export const tripMoney = async (ledger: Reader, tripId: Id): Promise<TripMoney> => ({
  homeCurrency: (await requireTrip(ledger, tripId)).homeCurrency,
  people: await ledger.list('people', tripId),
  total: await tripTotal(ledger, tripId),
  handovers: await ledger.find('handovers', 'WHERE tripId = ? ORDER BY createdAt, rowid', [tripId]),
  fund: await fundSpending(ledger, tripId),
  groups: await expenseGroups(ledger, tripId),
});

/** The one result that every screen and the book read. */
export const tripSettlement = async (ledger: Reader, tripId: Id): Promise<Settlement> =>
  settle(await tripMoney(ledger, tripId));
