import { OptionField, type Option } from '@/components/Shared/OptionField';
import { fundNameOf } from '@/lib/domain/settlement/parties';
import { usePeople } from '@/lib/hooks/people/usePeople';
import { useHasFund } from '@/lib/hooks/trips/queries';
import type { Id } from '@/types/basics';
import { FUND } from '@/types/people';
import type { Trip } from '@/types/trip';

/** The fund leads on a trip that uses it. On any other it comes last, and choosing it starts one. */
export function usePayerOptions(trip: Trip, payerId: Id | null = null): Option<Id | null>[] {
  const hasFund = useHasFund(trip.id);
  const people = (usePeople(trip.id, [payerId]) ?? []).map(({ id, name }) => ({
    id,
    name,
    detail: id === trip.mePersonId ? 'Me' : undefined,
  }));
  const fund = {
    id: FUND,
    name: fundNameOf(trip),
    detail: hasFund ? undefined : 'Start a common fund that people pay into',
  };
  return [{ id: null, name: 'No payer' }, ...(hasFund ? [fund, ...people] : [...people, fund])];
}

interface Props {
  trip: Trip;
  label?: string;
  value: Id | null;
  onChange: (payerId: Id | null) => void;
}

export function PayerPicker({ trip, label = 'Paid by', value, onChange }: Props) {
  return <OptionField label={label} options={usePayerOptions(trip, value)} value={value} onChange={onChange} />;
}
