import { photosOf } from '@/lib/storage/queries/photos';
import type { Writer } from '@/lib/storage/writer';
import type { Expense } from '@/types/expense';

type Position = Pick<Expense, 'lat' | 'lng'>;

const isAt = (a: Position, b: Position) => a.lat === b.lat && a.lng === b.lng;

/** Photos that have their expense's position, or none, follow it. One that a camera took elsewhere keeps its own. */
export async function movePhotosWith(ledger: Writer, before: Expense, to: Position, options?: { background: boolean }) {
  if (isAt(before, to)) return;
  const following = (await photosOf(ledger, before.id)).filter((photo) => photo.lat === null || isAt(photo, before));
  const patches = following.map(({ id }) => ({ id, lat: to.lat, lng: to.lng }));
  await ledger.update('photos', patches, options);
}
