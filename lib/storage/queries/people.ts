import { Refusal } from '@/lib/domain/errors';
import type { Id } from '@/types/basics';
import type { Handover, Person, Sharing } from '@/types/people';
import type { Reader } from '../reader';
import { decodeRow, type Row } from '../records';

/** Takes the trip's id, then the person's twice. Ids hold no quotes, so the text of the shares can be searched. */
export const NAMING_PERSON = `tripId = ? AND (payerId = ? OR instr(shares, '"' || ? || '":') > 0)`;

export async function requirePerson(ledger: Reader, personId: Id): Promise<Person> {
  const person = await ledger.get('people', personId);
  if (!person) throw new Refusal('This person is no longer on the trip.');
  return person;
}

/** The sharing of each expense that a person paid or shared. */
export async function sharingsNaming(ledger: Reader, { id, tripId }: Person): Promise<(Sharing & { id: Id })[]> {
  const rows = await ledger.select<Row>(`SELECT id, payerId, shares, splitMode FROM expenses WHERE ${NAMING_PERSON}`, [
    tripId,
    id,
    id,
  ]);
  return rows.map((row) => decodeRow('expenses', row));
}

const NEWEST_FIRST = 'ORDER BY day DESC, occurredAt DESC, rowid DESC';

export const tripHandovers = (ledger: Reader, tripId: Id): Promise<Handover[]> =>
  ledger.find('handovers', `WHERE tripId = ? ${NEWEST_FIRST}`, [tripId]);

export const handoversNaming = (ledger: Reader, { id, tripId }: Person): Promise<Handover[]> =>
  ledger.find('handovers', `WHERE tripId = ? AND ? IN (fromId, toId) ${NEWEST_FIRST}`, [tripId, id]);
