import { CASH_METHOD_ID } from '@/lib/constants/seeds';
import { settle, type TripMoney } from '@/lib/domain/settlement/settle';
import type { ExpenseGroup, SummedPart } from '@/lib/domain/settlement/spending';
import { FINE_PER_THOUSANDTH, type Fine } from '@/lib/domain/settlement/units';
import type { CurrencyCode, Id } from '@/types/basics';
import { FUND, type Shares } from '@/types/people';
import type { Settlement } from '@/types/settlement';
import { shownAmountOf } from '../migrations/second/shownAmounts';
import type { Reader } from '../reader';
import { exactSum, readSum, tripTotal } from './totals';
import { requireTrip, tripHasFund } from './trips';

type GroupRow = [payerId: Id | null, shares: Shares | null, count: number, sum: string | null];

type PartRow = [personId: Id, payer: SummedPart['payer'], wholeWeight: number, sum: string];

const SHOWN = shownAmountOf('expenses');
const RUNNING_SUM = "units || ':' || thousandths";

function fineSum(sum: string): Fine {
  const [units = 0, thousandths = 0] = sum.split(':');
  return (BigInt(units) * 1000n + BigInt(thousandths)) * FINE_PER_THOUSANDTH;
}

/** Each column is JSON text. They travel as one string, because rows cross slowly from the database's thread. */
async function selectAsJson<Line>(ledger: Reader, columns: string[], source: string, tripId: Id): Promise<Line[]> {
  const [row] = await ledger.select<{ lines: string | null }>(
    `SELECT group_concat(line) AS lines FROM (SELECT '[' || ${columns.join(" || ',' || ")} || ']' AS line FROM ${source})`,
    [tripId],
  );
  return JSON.parse(`[${row?.lines ?? ''}]`) as Line[];
}

const asGroup = ([payerId, shares, count, sum]: GroupRow): ExpenseGroup => ({
  payerId,
  shares,
  count,
  amount: sum === null ? null : fineSum(sum),
});

async function fromExpenses(ledger: Reader, tripId: Id) {
  const groups = await selectAsJson<GroupRow>(
    ledger,
    ['json_quote(payerId)', 'shares', 'COUNT(*)', `json_quote(${exactSum(SHOWN)})`],
    'expenses WHERE tripId = ? GROUP BY payerId, shares, convertedAmount IS NULL',
    tripId,
  );
  return { groups: groups.map(asGroup), parts: [] };
}

async function fromRunningSums(ledger: Reader, tripId: Id) {
  const groups = await selectAsJson<GroupRow>(
    ledger,
    ["json_quote(NULLIF(payerId, ''))", 'shares', 'count', `json_quote(IIF(isConverted, ${RUNNING_SUM}, NULL))`],
    'splitTotals WHERE tripId = ?',
    tripId,
  );
  const parts = await selectAsJson<PartRow>(
    ledger,
    ['json_quote(personId)', 'json_quote(payer)', 'wholeWeight', `json_quote(${RUNNING_SUM})`],
    'partTotals WHERE tripId = ?',
    tripId,
  );
  return {
    groups: groups.map(asGroup),
    parts: parts.map(([personId, payer, wholeWeight, sum]) => ({
      personId,
      payer,
      wholeWeight,
      weighted: fineSum(sum),
    })),
  };
}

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
     FROM (SELECT currency, amount, convertedAmount, IIF(paymentMethodId = ?, NULL, ${SHOWN}) AS atHome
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

const besidesExpenses = async (ledger: Reader, tripId: Id) => ({
  homeCurrency: (await requireTrip(ledger, tripId)).homeCurrency,
  people: await ledger.list('people', tripId),
  total: await tripTotal(ledger, tripId),
  handovers: await ledger.find('handovers', 'WHERE tripId = ? ORDER BY createdAt, rowid', [tripId]),
  fund: await fundSpending(ledger, tripId),
});

/** With every expense's own shares, so that it can be settled without someone. It reads the whole trip. */
export const tripMoney = async (ledger: Reader, tripId: Id): Promise<TripMoney> => ({
  ...(await besidesExpenses(ledger, tripId)),
  ...(await fromExpenses(ledger, tripId)),
});

/** The one result that every screen and the book read. */
export async function tripSettlement(ledger: Reader, tripId: Id): Promise<Settlement> {
  const money = await besidesExpenses(ledger, tripId);
  const sums = await fromRunningSums(ledger, tripId);
  const known = new Set([null, FUND, ...money.people.map(({ id }) => id)]);
  // Halfway through a merge, an expense can name someone who is gone. Only its own shares say who takes their part.
  const isWhole =
    sums.parts.every(({ personId }) => known.has(personId)) && sums.groups.every(({ payerId }) => known.has(payerId));
  return settle({ ...money, ...(isWhole ? sums : await fromExpenses(ledger, tripId)) });
}
