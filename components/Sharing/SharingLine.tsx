import type { TextProps } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { sharingInBrief } from '@/lib/domain/sharing/describe';
import { useAllPeople } from '@/lib/hooks/people/usePeople';
import type { Expense } from '@/types/expense';
import type { Trip } from '@/types/trip';

export function SharingLine({ trip, expense, ...text }: { trip: Trip; expense: Expense } & TextProps) {
  const people = useAllPeople(trip.id);
  if (!people?.length) return null;
  const isUnassigned = Object.keys(expense.shares).length === 0;
  return (
    <AppText variant="caption" tone={isUnassigned ? 'warning' : undefined} numberOfLines={2} {...text}>
      {sharingInBrief(expense, people, trip)}
    </AppText>
  );
}
