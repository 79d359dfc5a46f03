import Big from 'big.js';
import { namedBy } from '@/lib/domain/entry/naming';
import { nameOfRecorded } from '@/lib/domain/entry/recorded';
import { countOfStamp } from '@/lib/domain/stamps';
import type { Id } from '@/types/basics';
import type { Recorded } from '@/types/entry';
import type { Expense } from '@/types/expense';
import type { Reference } from '@/types/parse';
import type { Handover } from '@/types/people';
import { IN_LIST, type Reader } from '../reader';

const MOST_MATCHES = 5;

function ofExpense(expense: Expense): Recorded {
  const { id, day, createdAt, amount, currency } = expense;
  return { id, day, createdAt, amount, currency, expense };
}

/** Exchanges, and money handed over, with what several people put in at once as one. `personIds` narrows that to theirs. */
async function movements(ledger: Reader, tripId: Id, personIds: Id[]): Promise<Recorded[]> {
  const together = new Map<string, [Handover, ...Handover[]]>();
  for (const handover of await ledger.list('handovers', tripId)) {
    if (!personIds.every((id) => id === handover.fromId || id === handover.toId)) continue;
    const key = [handover.createdAt, handover.toId, handover.amount, handover.currency, handover.day].join();
    if (!together.get(key)?.push(handover)) together.set(key, [handover]);
  }
  const exchanges = await ledger.findStamped('exchanges', 'WHERE tripId = ?', [tripId]);
  return [
    ...[...together.values()].map((handovers) => {
      const [{ id, day, createdAt, amount, currency }] = handovers;
      return { id, day, createdAt, amount, currency, handovers };
    }),
    // An exchange stores no time, but its oldest stamp follows the clock.
    ...exchanges.map(({ stamps, ...exchange }) => {
      const createdAt = new Date(countOfStamp(Object.values(stamps).sort()[0] ?? '')).toISOString();
      return {
        id: exchange.id,
        day: exchange.day,
        createdAt,
        amount: exchange.gotAmount,
        currency: exchange.gotCurrency,
        exchange,
      };
    }),
  ];
}

/** The latest that fit. An exchange's fee is passed over unless it is named: the exchange is what was said. */
async function expensesLike(
  ledger: Reader,
  tripId: Id,
  { day, amount }: Reference,
  named?: [column: string, values: string[]],
) {
  const [column, values] = named ?? [];
  const expenses = await ledger.find(
    'expenses',
    `WHERE tripId = ? AND day = COALESCE(?, day) AND amount = COALESCE(CAST(? AS INTEGER), amount)
     AND ${column ? `${column} ${IN_LIST}` : "id NOT LIKE '%.fee'"} ORDER BY createdAt DESC, occurredAt DESC, id DESC LIMIT ${MOST_MATCHES}`,
    [tripId, day, amount && new Big(amount).times(1000).toFixed(), ...(values ? [JSON.stringify(values)] : [])],
  );
  return expenses.map(ofExpense);
}

/** What a sentence may be pointing at, the latest made first. They are `isExact` if they fit all that it says. */
export async function findRecorded(ledger: Reader, tripId: Id, reference: Reference) {
  const { words, day, amount, personIds } = reference;
  const moved = (await movements(ledger, tripId, personIds)).filter(
    (each) => each.day === (day ?? each.day) && each.amount === (amount ?? each.amount),
  );
  const latest = (found: Recorded[], isExact: boolean) => ({
    matches: found.sort((a, b) => b.createdAt.localeCompare(a.createdAt)).slice(0, MOST_MATCHES),
    isExact,
  });
  if (words.length === 0) return latest([...moved, ...(await expensesLike(ledger, tripId, reference))], true);

  const said = words.join(' ');
  const rows = await ledger.select<{ item: string }>('SELECT DISTINCT item FROM expenses WHERE tripId = ?', [tripId]);
  const { matches: names, isExact } = namedBy(
    said,
    [...rows.map(({ item }) => item), ...moved.map(nameOfRecorded)],
    String,
  );
  if (names.length > 0) {
    const named = moved.filter((each) => names.includes(nameOfRecorded(each)));
    return latest([...named, ...(await expensesLike(ledger, tripId, reference, ['item', names]))], isExact);
  }
  // "The food one", "the refund".
  const categories = namedBy(said, await ledger.list('categories'), ({ name }) => name).matches.map(({ id }) => id);
  return latest(
    await expensesLike(ledger, tripId, reference, categories.length > 0 ? ['categoryId', categories] : ['kind', words]),
    false,
  );
}

export async function recordedById(
  ledger: Reader,
  tripId: Id,
  id: Id,
  personIds: Id[] = [],
): Promise<Recorded | undefined> {
  const expense = await ledger.get('expenses', id);
  return expense ? ofExpense(expense) : (await movements(ledger, tripId, personIds)).find((each) => each.id === id);
}
