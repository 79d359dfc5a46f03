import * as z from 'zod/mini';
import { coordinateFields, idField, instantField } from '@/lib/domain/fields';
import type { Photo } from '@/types/expense';
import { orderField, type Table } from './table';

/** A bare name, so that one from a backup or another device cannot reach outside the photo folder. */
export const PHOTO_FILE_NAME = /^[a-z0-9]{1,64}\.jpg$/;

export const photos: Table<Photo> = {
  schema: z.object({
    id: idField,
    tripId: idField,
    expenseId: idField,
    fileName: z.string().check(z.regex(PHOTO_FILE_NAME)),
    position: orderField,
    takenAt: instantField,
    ...coordinateFields,
  }),
  groups: { origin: ['tripId', 'expenseId', 'fileName', 'takenAt'], order: ['position'], place: ['lat', 'lng'] },
};
