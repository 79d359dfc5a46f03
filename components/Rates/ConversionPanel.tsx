import type { Id, Day, Decimal, CurrencyCode } from '@/types/basics';
import type { Expense } from '@/types/expense';
import type { Trip } from '@/types/trip';

export function ConversionPanel(_props: {
  trip: Trip;
  entry: { amount: Decimal | null; currency: CurrencyCode; day: Day; paymentMethodId: Id };
  saved?: Expense;
}) {
  return null;
}
