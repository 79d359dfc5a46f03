import type { Photo } from '@/types/expense';
import { type Table } from './table';

export const photos: Table<Photo> = {
  groups: { origin: ['tripId', 'expenseId', 'fileName', 'takenAt'], order: ['position'], place: ['lat', 'lng'] },
};
