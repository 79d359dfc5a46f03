import { isSameConversion, review, type KnownRates } from '@/lib/domain/rates/conversion';
import { needOf, type Need } from '@/lib/domain/rates/needs';
import {
  dropFormerHomeFigures,
  entriesInStates,
  PRICED_KINDS,
  sampleEntries,
  updateConversions,
  type PricedEntry,
  type PricedKind,
} from '@/lib/storage/queries/rates';
import type { Reader } from '@/lib/storage/reader';
import type { Repository } from '@/lib/storage/repository';
import type { Writer } from '@/lib/storage/writer';
import type { Day, Id } from '@/types/basics';
import type { RateProblem } from '@/types/rates';
import { rateExchanges, surveyExchanges } from './exchangeRates';
import { knownRates } from './pricing';

/** For each day just asked for, the reason to give an entry that is still unconverted. */
export type Outcomes = Map<Day, RateProblem>;

const CHUNK_SIZE = 100;

/** Lets touches, drawing and a waiting save through. */
export const breathe = () => new Promise<void>((resolve) => setTimeout(resolve));

const outdated = (entries: PricedEntry[], known: KnownRates, outcomes: Outcomes) =>
  entries
    .map((entry) => ({ entry, conversion: review(entry, known, outcomes.get(entry.day)) }))
    .filter(({ entry, conversion }) => !isSameConversion(entry, conversion));

/** Judges one entry in each state, and so costs the same however long the trip is. */
async function survey(ledger: Reader, tripId: Id, outcomes: Outcomes) {
  const trip = await ledger.get('trips', tripId);
  if (!trip) return null;
  const samples = {
    expenses: await sampleEntries(ledger, 'expenses', tripId),
    handovers: await sampleEntries(ledger, 'handovers', tripId),
  };
  const all = [...samples.expenses, ...samples.handovers];
  const known = await knownRates(ledger, trip, all);
  const exchanges = await surveyExchanges(ledger, trip);
  return {
    hasFormerHome: all.some(({ homeCurrency }) => homeCurrency !== trip.homeCurrency),
    canRateExchanges: exchanges.patches.length > 0,
    stale: PRICED_KINDS.map((kind) => ({
      kind,
      states: outdated(samples[kind], known, outcomes).map(({ entry }) => entry.state),
    })).filter(({ states }) => states.length > 0),
    needs: [...exchanges.needs, ...all.flatMap((entry) => needOf(entry, known.tables.get(entry.day)) ?? [])],
  };
}

/** Reads the entries afresh in its transaction, so an edit made since the survey is never overwritten. */
async function repriceChunk(ledger: Writer, kind: PricedKind, tripId: Id, states: string[], outcomes: Outcomes) {
  const trip = await ledger.get('trips', tripId);
  if (!trip) return 0;
  const entries = await entriesInStates(ledger, kind, tripId, states, CHUNK_SIZE);
  const changes = outdated(entries, await knownRates(ledger, trip, entries), outcomes);
  const patches = changes.map(({ entry, conversion }) => ({ ...conversion, id: entry.id }));
  await updateConversions(ledger, kind, patches, { background: true });
  return patches.length;
}

/** Brings a trip in step with all that the device knows, and says which days' rates it still needs. */
export async function repriceTrip(repository: Repository, tripId: Id, outcomes: Outcomes = new Map()): Promise<Need[]> {
  for (;;) {
    const found = await repository.read((ledger) => survey(ledger, tripId, outcomes));
    if (!found) return [];
    if (found.hasFormerHome) await repository.write((ledger) => dropFormerHomeFigures(ledger, tripId));
    else if (found.canRateExchanges) await repository.write((ledger) => rateExchanges(ledger, tripId));
    else if (found.stale.length === 0) return found.needs;
    else {
      for (const { kind, states } of found.stale) {
        const nextChunk = () => repository.write((ledger) => repriceChunk(ledger, kind, tripId, states, outcomes));
        while ((await nextChunk()) === CHUNK_SIZE) await breathe();
      }
    }
    await breathe();
  }
}
