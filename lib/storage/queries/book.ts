import type { Id } from '@/types/basics';
import type { BookFrame, ReceiptedExpense } from '@/types/book';
import { IN_LIST, type Reader } from '../reader';
import { cashMethodIds, tripExchanges } from './cash';
import { recordedHandovers } from './settlement';
import { expensesById } from './sharing';
import { requireTrip, tripHasFund } from './trips';

export const bookFrame = async (ledger: Reader, tripId: Id): Promise<BookFrame> => ({
  trip: await requireTrip(ledger, tripId),
  people: await ledger.list('people', tripId),
  categories: await ledger.list('categories'),
  paymentMethods: await ledger.list('paymentMethods'),
  cashMethodIds: await cashMethodIds(ledger),
  budgets: await ledger.list('budgets', tripId),
  handovers: await recordedHandovers(ledger, tripId),
  exchanges: await tripExchanges(ledger, tripId),
  hasFund: await tripHasFund(ledger, tripId),
});

export async function receiptedExpenses(ledger: Reader, tripId: Id, ids: Id[]): Promise<ReceiptedExpense[]> {
  const photos = await ledger.find('photos', `WHERE expenseId ${IN_LIST} ORDER BY position, id`, [JSON.stringify(ids)]);
  return (await expensesById(ledger, tripId, ids)).map((expense) => ({
    ...expense,
    photos: photos.filter(({ expenseId }) => expenseId === expense.id).map(({ fileName }) => fileName),
  }));
}

export async function tripPhotoCount(ledger: Reader, tripId: Id): Promise<number> {
  const [row] = await ledger.select<{ count: number }>('SELECT COUNT(*) AS count FROM photos WHERE tripId = ?', [
    tripId,
  ]);
  return row?.count ?? 0;
}
