import { atDayRate, gaveRateOf } from '@/lib/domain/rates/cashRates';
import { dayRate } from '@/lib/domain/rates/dayRate';
import type { Need } from '@/lib/domain/rates/needs';
import { cachedTables } from '@/lib/storage/queries/ratesCache';
import type { Reader } from '@/lib/storage/reader';
import type { Patch, Writer } from '@/lib/storage/writer';
import type { Id } from '@/types/basics';
import type { Trip } from '@/types/trip';

/** The day's rates that exchanges can be given now, and the days that they still wait for. */
export async function surveyExchanges(ledger: Reader, { id, homeCurrency: home }: Trip) {
  const open = atDayRate(await ledger.list('exchanges', id), home).filter(
    (exchange) => gaveRateOf(exchange, home) === null || exchange.gaveRate?.isProvisional,
  );
  const days = open.map(({ day }) => day);
  const tables = await cachedTables(ledger, days, [home, ...open.map(({ gaveCurrency }) => gaveCurrency)]);
  const [patches, needs]: [Patch<'exchanges'>[], Need[]] = [[], []];
  for (const exchange of open) {
    const { day } = exchange;
    const table = tables.get(day);
    const hasRate = gaveRateOf(exchange, home) !== null;
    const found = (!hasRate || table?.isFinal) && dayRate(table?.quotes, exchange.gaveCurrency, home);
    if (found) {
      const isProvisional = found.date < day && !table?.isFinal;
      patches.push({ id: exchange.id, gaveRate: { home, rate: found.rate, ...(isProvisional && { isProvisional }) } });
    } else {
      needs.push({ day, reason: hasRate ? 'provisional' : 'missing', table });
    }
  }
  return { patches, needs };
}

export async function rateExchanges(ledger: Writer, tripId: Id): Promise<void> {
  const trip = await ledger.get('trips', tripId);
  if (trip) await ledger.update('exchanges', (await surveyExchanges(ledger, trip)).patches, { background: true });
}
