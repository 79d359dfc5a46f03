import { formatDayFrom } from '@/lib/domain/days';
import { payerVerb } from '@/lib/domain/sharing/describe';
import { joinWithAnd } from '@/lib/domain/text';
import type { Day, Id } from '@/types/basics';
import type { ExpenseKind } from '@/types/expense';
import { FUND } from '@/types/people';
import { useCategories, usePaymentMethods } from '../queries/lists';
import { usePeople } from '../queries/people';
import { useToday } from '../useToday';

const MOST_NAMES = 4;

interface Understood {
  kind: ExpenseKind;
  categoryId: Id | null;
  paymentMethodId: Id | null;
  day: Day;
  payerId: Id | null;
  sharedBy?: Id[] | null;
}

/** "Food · Card · Yesterday · Ana paid · for Ana and Ben", with only the parts that are known. */
export function useDetails(tripId: Id, understood: Understood): string {
  const { kind, categoryId, paymentMethodId, day, payerId, sharedBy } = understood;
  const people = usePeople(tripId);
  const today = useToday();
  const nameIn = (list: { id: Id; name: string }[] | undefined, id: Id | null) =>
    list?.find((each) => each.id === id)?.name;
  const payer = payerId === FUND ? 'The fund' : nameIn(people, payerId);
  const sharers = (sharedBy ?? []).flatMap((id) => nameIn(people, id) ?? []);
  return [
    kind === 'refund' && 'Refund',
    nameIn(useCategories(), categoryId),
    nameIn(usePaymentMethods(), paymentMethodId),
    day !== today && formatDayFrom(day, today),
    payer && `${payer} ${payerVerb(kind)}`,
    sharers.length > 0 && `for ${sharers.length > MOST_NAMES ? `${sharers.length} people` : joinWithAnd(sharers)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
