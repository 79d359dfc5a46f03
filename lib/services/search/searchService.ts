import { matcherFor, searchForm } from '@/lib/domain/search/match';
import { totalsOf } from '@/lib/domain/search/totals';
import { partyName } from '@/lib/domain/settlement/parties';
import {
  idsNewestFirst,
  searchRows,
  tripVersions,
  type SearchRow,
  type TripVersion,
} from '@/lib/storage/queries/search';
import type { Reader } from '@/lib/storage/reader';
import type { Repository } from '@/lib/storage/repository';
import type { Id } from '@/types/basics';
import { FUND } from '@/types/people';
import type { Found, Searchable } from '@/types/search';

// SQLite cannot ignore accents, and an index in it would tax every save. So a trip is read into memory when it is
// first searched, and again when it is searched after a change.

/** Rows to a turn of the queue, so that a save never waits long behind them. */
const CHUNK_SIZE = 1000;

type Prepared = Map<Id, Pick<TripVersion, 'version'> & { entries: Promise<Searchable[]> }>;

const preparedFor = new WeakMap<Repository, Prepared>();

async function namesOn(ledger: Reader, tripId: Id): Promise<Map<Id | null, string>> {
  // Someone who was removed is still named on what they paid.
  const people = await ledger.find('people', 'WHERE tripId = ?', [tripId]);
  const fund = { id: FUND, name: partyName(FUND, [], (await ledger.get('trips', tripId)) ?? undefined) };
  return new Map([...people, fund].map(({ id, name }) => [id, searchForm(name)]));
}

function toSearchable(row: SearchRow, names: Map<Id | null, string>): Searchable {
  const [id, written, spoken, payerId, sharerIds, amount, currency, converted, home, counted] = row;
  const atHome = converted === null || currency === home ? [] : [{ amount: converted, currency: home }];
  return {
    id,
    written: [searchForm(written), ...[payerId, ...sharerIds].map((each) => names.get(each))].join(' '),
    spoken: searchForm(spoken ?? ''),
    figures: [{ amount, currency }, ...atHome],
    home,
    unconvertedIn: converted === null ? currency : null,
    counted: BigInt(counted),
  };
}

async function readTrip(repository: Repository, tripId: Id): Promise<Searchable[]> {
  const names = await repository.read((ledger) => namesOn(ledger, tripId));
  const ids = await repository.read((ledger) => idsNewestFirst(ledger, tripId));
  const entries = new Map<Id, Searchable>();
  for (let start = 0; start < ids.length; start += CHUNK_SIZE) {
    const rows = await repository.read((ledger) => searchRows(ledger, ids.slice(start, start + CHUNK_SIZE)));
    for (const row of rows) entries.set(row[0], toSearchable(row, names));
  }
  return ids.flatMap((id) => entries.get(id) ?? []);
}

function entriesOf(repository: Repository, prepared: Prepared, { id, version }: TripVersion): Promise<Searchable[]> {
  const known = prepared.get(id);
  if (known?.version === version) return known.entries;
  const entries = readTrip(repository, id);
  prepared.set(id, { version, entries });
  entries.catch(() => prepared.delete(id));
  return entries;
}

/** What a query finds in a trip, or in all of them. An empty one finds nothing, and readies them for the next. */
export async function searchExpenses(repository: Repository, query: string, tripId?: Id): Promise<Found> {
  const prepared: Prepared = preparedFor.get(repository) ?? new Map();
  preparedFor.set(repository, prepared);
  // Else each of a sync's many writes would start a reading of its own.
  await Promise.allSettled([...prepared.values()].map(({ entries }) => entries));
  const trips = await repository.read((ledger) => tripVersions(ledger, tripId));
  const matches = matcherFor(query);
  const byTrip: Searchable[][] = [];
  for (const trip of trips) byTrip.push((await entriesOf(repository, prepared, trip)).filter(matches));
  const found = byTrip.flat();
  return { ids: found.map(({ id }) => id), totals: totalsOf(found) };
}
