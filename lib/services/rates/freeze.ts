import { PRICED_KINDS, provisionalIds, updateConversions } from '@/lib/storage/queries/rates';
import type { Writer } from '@/lib/storage/writer';
import type { Id } from '@/types/basics';

/** Makes a trip's provisional rates final, so that what people have settled on does not move afterwards. */
export async function freezeRates(ledger: Writer, tripId: Id): Promise<void> {
  for (const kind of PRICED_KINDS) {
    const patches = (await provisionalIds(ledger, kind, tripId)).map((id) => ({ id, rateProvisional: false }));
    await updateConversions(ledger, kind, patches, { background: true });
  }
  const exchanges = (await ledger.list('exchanges', tripId)).flatMap(({ id, gaveRate }) =>
    gaveRate?.isProvisional ? [{ id, gaveRate: { home: gaveRate.home, rate: gaveRate.rate } }] : [],
  );
  await ledger.update('exchanges', exchanges, { background: true });
}
