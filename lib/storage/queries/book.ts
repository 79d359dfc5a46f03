import { asCounted } from '@/lib/domain/refunds';
import { originOf } from '@/lib/domain/sync/lineage';
import type { Id } from '@/types/basics';
import type { Book } from '@/types/book';
import type { Reader } from '../reader';
import { tripSettlement } from './settlement';
import { totalsByCategory, totalsByDay } from './totals';
import { requireTrip } from './trips';

const IN_TIME_ORDER = 'WHERE tripId = ? ORDER BY day, occurredAt, id';

export async function readBook(ledger: Reader, tripId: Id): Promise<Book> {
  const trip = await requireTrip(ledger, tripId);
  const photos = new Map<Id, string[]>();
  for (const { expenseId, fileName } of await ledger.find('photos', 'WHERE tripId = ? ORDER BY position, id', [
    tripId,
  ])) {
    photos.set(expenseId, [...(photos.get(expenseId) ?? []), fileName]);
  }
  const expenses = await ledger.find('expenses', IN_TIME_ORDER, [tripId]);
  const [firstDay = trip.startDate, lastDay = trip.startDate] = [expenses[0]?.day, expenses[expenses.length - 1]?.day];
  const numbers = new Map(expenses.map(({ id }, index) => [originOf(id), index + 1]));
  return {
    trip,
    people: await ledger.list('people', tripId),
    categories: await ledger.list('categories'),
    paymentMethods: await ledger.list('paymentMethods'),
    entries: expenses.map((expense, index) => ({
      ...asCounted(expense),
      number: index + 1,
      refundsNumber: (expense.refundOf && numbers.get(originOf(expense.refundOf))) || null,
      photos: photos.get(expense.id) ?? [],
    })),
    dayTotals: await totalsByDay(ledger, tripId, firstDay, lastDay),
    categoryTotals: await totalsByCategory(ledger, tripId),
    handovers: await ledger.find('handovers', IN_TIME_ORDER, [tripId]),
    exchanges: await ledger.find('exchanges', 'WHERE tripId = ? ORDER BY day, rowid', [tripId]),
    settlement: await tripSettlement(ledger, tripId),
  };
}

export async function tripPhotoCount(ledger: Reader, tripId: Id): Promise<number> {
  const [row] = await ledger.select<{ count: number }>('SELECT COUNT(*) AS count FROM photos WHERE tripId = ?', [
    tripId,
  ]);
  return row?.count ?? 0;
}
