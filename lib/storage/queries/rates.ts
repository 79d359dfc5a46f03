import type { CashCounts } from '@/lib/domain/rates/exchangeEffect';
import type { CurrencyCode, Id } from '@/types/basics';
import type { Conversion, Priced, Spending } from '@/types/rates';
import { RATE_STATE } from '../migrations/second/cash';
import { IN_LIST, type Reader } from '../reader';
import { decodeRow, type Row } from '../records';
import { PRICED_GROUP } from '../tables/rates';
import type { Writer } from '../writer';
import { cashMethodIds } from './cash';

export const PRICED_KINDS = ['expenses', 'handovers'] as const;

export type PricedKind = (typeof PRICED_KINDS)[number];

export interface PricedEntry extends Priced, Spending {
  id: Id;
  /** Equal for the entries of a trip whose rates need the same thing done. */
  state: string;
}

async function selectEntries(ledger: Reader, kind: PricedKind, clauses: string, params: string[]) {
  const columns = ['id', ...PRICED_GROUP, ...(kind === 'expenses' ? ['paymentMethodId', 'payerId'] : ['fromId'])].join(
    ', ',
  );
  const rows = await ledger.select<Row>(
    `SELECT ${columns}, ${RATE_STATE[kind]} AS state FROM ${kind} ${clauses}`,
    params,
  );
  return rows.map((row) => decodeRow<PricedEntry>(kind, row));
}

/** One entry in each state. Among expenses it hops along the index, so it costs the same for a trip of any size. */
export function sampleEntries(ledger: Reader, kind: PricedKind, tripId: Id): Promise<PricedEntry[]> {
  const state = RATE_STATE[kind];
  if (kind === 'handovers') return selectEntries(ledger, kind, 'WHERE tripId = ? GROUP BY state', [tripId]);
  const clauses = `WHERE rowid IN (
    WITH RECURSIVE hops (reached) AS (
      SELECT '' UNION ALL
      SELECT (SELECT MIN(${state}) FROM expenses WHERE tripId = ? AND ${state} > reached)
      FROM hops WHERE reached IS NOT NULL)
    SELECT (SELECT rowid FROM expenses WHERE tripId = ? AND ${state} = reached) FROM hops)`;
  return selectEntries(ledger, kind, clauses, [tripId, tripId]);
}

export const entriesInStates = (ledger: Reader, kind: PricedKind, tripId: Id, states: string[], limit: number) =>
  selectEntries(ledger, kind, `WHERE tripId = ? AND ${RATE_STATE[kind]} ${IN_LIST} LIMIT ${limit}`, [
    tripId,
    JSON.stringify(states),
  ]);

/** Expenses and money handed over have the same conversion fields. */
export const updateConversions = (
  ledger: Writer,
  kind: PricedKind,
  patches: (Partial<Conversion> & { id: Id })[],
  options?: { background: boolean },
) => ledger.update(kind as 'expenses', patches, options);

export const entriesById = (ledger: Reader, kind: PricedKind, ids: Id[]) =>
  selectEntries(ledger, kind, `WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);

const idsWhere = async (ledger: Reader, kind: PricedKind, condition: string, params: string[]) =>
  (await ledger.select<{ id: Id }>(`SELECT id FROM ${kind} WHERE ${condition}`, params)).map(({ id }) => id);

export const provisionalIds = (ledger: Reader, kind: PricedKind, tripId: Id) =>
  idsWhere(ledger, kind, 'tripId = ? AND rateProvisional', [tripId]);

export const unconvertedIds = (ledger: Reader, kind: PricedKind, tripId: Id, currency: CurrencyCode) =>
  idsWhere(ledger, kind, 'tripId = ? AND convertedAmount IS NULL AND currency = ?', [tripId, currency]);

export const ownRateIds = (ledger: Reader, kind: PricedKind, tripId: Id) =>
  idsWhere(ledger, kind, "tripId = ? AND rateSource IN ('typed', 'charged')", [tripId]);

export const cashCounts = async (ledger: Reader, tripId: Id): Promise<CashCounts> =>
  ledger.select(
    `SELECT ownerId, currency, COUNT(*) AS count FROM (
       SELECT payerId AS ownerId, currency, rateStatus, rateSource FROM expenses
       WHERE tripId = ? AND paymentMethodId ${IN_LIST}
       UNION ALL SELECT IIF(fromId = 'outside', 'fund', fromId), currency, rateStatus, rateSource FROM handovers
       WHERE tripId = ?)
     WHERE rateStatus != 'same' AND COALESCE(rateSource, '') NOT IN ('typed', 'charged') GROUP BY currency, ownerId`,
    [tripId, JSON.stringify(await cashMethodIds(ledger)), tripId],
  );

/**
 * Takes every figure in a former home currency out of a trip, at one stroke, so that no total ever mixes two.
 * Call it in the transaction that changes the home currency or merges records. It leaves the stamps alone:
 * every device does the same for itself, and the new rates follow as background writes.
 */
export async function dropFormerHomeFigures(ledger: Writer, tripId: Id): Promise<void> {
  for (const kind of PRICED_KINDS) {
    await ledger.execute(
      kind,
      `UPDATE ${kind} SET homeCurrency = home, rate = IIF(currency = home, '1', NULL),
         convertedAmount = IIF(currency = home, amount, NULL), rateStatus = IIF(currency = home, 'same', 'pending'),
         rateDate = NULL, rateSource = NULL, rateProvisional = 0, rateProblem = NULL
       FROM (SELECT homeCurrency AS home FROM trips WHERE id = ?) WHERE tripId = ? AND homeCurrency != home`,
      [tripId, tripId],
    );
  }
}
