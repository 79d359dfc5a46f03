import { describeDetails, type Details } from '@/lib/domain/entry/summary';
import type { Id } from '@/types/basics';
import { useCategories, usePaymentMethods } from '../queries/lists';
import { usePeople } from '../queries/people';
import { useToday } from '../useToday';

export const useDetails = (tripId: Id, details: Details): string =>
  describeDetails(details, {
    people: usePeople(tripId) ?? [],
    categories: useCategories() ?? [],
    paymentMethods: usePaymentMethods() ?? [],
    today: useToday(),
  });
