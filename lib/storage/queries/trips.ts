import { Refusal } from '@/lib/domain/errors';
import type { Id } from '@/types/basics';
import type { Total } from '@/types/expense';
import type { Trip } from '@/types/trip';
import type { Reader } from '../reader';
import { EMPTY_TOTAL, totalsByTrip } from './totals';

export interface TripSummary extends Trip {
  total: Total;
}

export interface TripContents {
  expenses: number;
  photos: number;
  people: number;
  budgets: number;
  handovers: number;
  exchanges: number;
}

/** Latest first. */
export async function tripSummaries(ledger: Reader): Promise<TripSummary[]> {
  const trips = await ledger.find('trips', 'ORDER BY startDate DESC, createdAt DESC');
  const totals = await totalsByTrip(ledger);
  return trips.map((trip) => ({ ...trip, total: totals[trip.id] ?? EMPTY_TOTAL }));
}

export async function requireTrip(ledger: Reader, tripId: Id): Promise<Trip> {
  const trip = await ledger.get('trips', tripId);
  if (!trip) throw new Refusal('This trip has been deleted.');
  return trip;
}

export async function tripContents(ledger: Reader, tripId: Id): Promise<TripContents> {
  const count = async (source: string) =>
    (await ledger.select<{ count: number }>(`SELECT COUNT(*) AS count FROM ${source}`, [tripId]))[0]?.count ?? 0;
  return {
    expenses: await count('expenses WHERE tripId = ?'),
    photos: await count('photos WHERE tripId = ?'),
    people: await count('people WHERE tripId = ?'),
    budgets: await count('budgets WHERE tripId = ? AND amount IS NOT NULL'),
    handovers: await count('handovers WHERE tripId = ?'),
    exchanges: await count('exchanges WHERE tripId = ?'),
  };
}

/** The fund appears only on trips that use it. */
export async function tripHasFund(ledger: Reader, tripId: Id): Promise<boolean> {
  const rows = await ledger.select(
    `SELECT 1 FROM trips WHERE id = ? AND (usualPayerId = 'fund' OR settlesBy = 'dues'
       OR EXISTS (SELECT 1 FROM handovers WHERE tripId = trips.id AND 'fund' IN (fromId, toId))
       OR EXISTS (SELECT 1 FROM exchanges WHERE tripId = trips.id AND ownerId = 'fund')
       OR EXISTS (SELECT 1 FROM paidTotals WHERE tripId = trips.id AND payerId = 'fund'))`,
    [tripId],
  );
  return rows.length > 0;
}
