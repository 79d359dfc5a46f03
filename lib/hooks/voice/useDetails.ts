import { describeDetails, type Details } from '@/lib/domain/entry/summary';
import { useCategories, usePaymentMethods } from '@/lib/hooks/lists/queries';
import { usePeople } from '@/lib/hooks/people/usePeople';
import { useToday } from '@/lib/hooks/shared/useToday';
import type { Id } from '@/types/basics';

export const useDetails = (tripId: Id, details: Details): string =>
  describeDetails(details, {
    people: usePeople(tripId) ?? [],
    categories: useCategories() ?? [],
    paymentMethods: usePaymentMethods() ?? [],
    today: useToday(),
  });
