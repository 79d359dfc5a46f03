import type { CurrencyCode } from '@/types/basics';
import type { Trip } from '@/types/trip';

export function HomeCurrencyChange(_props: {
  trip: Trip;
  currency: CurrencyCode;
  onChanged: () => void;
  onCancel: () => void;
}) {
  return null;
}
