import type { Day, Decimal, CurrencyCode } from '@/types/basics';
import type { Sharing } from '@/types/people';
import type { Trip } from '@/types/trip';

export function SharingFields(_props: {
  trip: Trip;
  amount: Decimal | null;
  currency: CurrencyCode;
  day: Day;
  value: Sharing;
  onChange: (value: Sharing) => void;
  error?: string;
}) {
  return null;
}
