import type { Category, PaymentMethod, Removal } from '@/types/lists';

export const OTHER_CATEGORY_ID = 'other';
export const CASH_METHOD_ID = 'cash';

export const NOT_REMOVED: Removal = { removedAs: null, heirId: null };

// The ids are fixed so that devices agree on them, and a renamed category keeps its keywords.
export const SEEDED_CATEGORIES: Category[] = [
  { id: 'food', name: 'Food', icon: 'restaurant-outline', color: '#22c55e', sortOrder: 0 },
  { id: 'transport', name: 'Transport', icon: 'bus-outline', color: '#f97316', sortOrder: 1 },
  { id: 'lodging', name: 'Lodging', icon: 'bed-outline', color: '#3b82f6', sortOrder: 2 },
  { id: 'shopping', name: 'Shopping', icon: 'bag-handle-outline', color: '#ec4899', sortOrder: 3 },
  { id: 'activities', name: 'Activities', icon: 'ticket-outline', color: '#14b8a6', sortOrder: 4 },
  { id: OTHER_CATEGORY_ID, name: 'Other', icon: 'shapes-outline', color: '#64748b', sortOrder: 5 },
].map((category) => ({ ...category, ...NOT_REMOVED }));

export const SEEDED_PAYMENT_METHODS: PaymentMethod[] = [
  { id: CASH_METHOD_ID, name: 'Cash', aliases: ['cash'], sortOrder: 0 },
  { id: 'card', name: 'Card', aliases: ['card', 'credit', 'debit'], sortOrder: 1 },
  { id: 'transfer', name: 'Transfer', aliases: [], sortOrder: 2 },
].map((method) => ({ ...method, ...NOT_REMOVED }));
