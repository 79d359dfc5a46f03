import { Refusal } from '@/lib/domain/errors';
import type { Core } from '@/lib/services/core';
import type { ExpenseService } from '@/lib/services/expenses/expenseService';
import { expenseAwaitingPlace } from '@/lib/storage/queries/places';
import type { Coordinates } from '@/types/basics';
import type { Expense } from '@/types/expense';
import type { LocationAdapter, LocationPermission } from '@/types/photoAdapters';
import { movePhotosWith } from './photoPlaces';
import { findPosition, nowInMs } from './position';

interface Parts {
  expenses: ExpenseService;
  location: LocationAdapter;
}

const OFFER_ANSWERED = 'locationOfferAnswered';

/** Time to fill in the form, which is dated when it opens. */
const FORM_TIME_MS = 20 * 60_000;
const JUST_ADDED_MS = 3 * 60_000;

const happenedWhenAdded = ({ occurredAt, createdAt }: Expense) =>
  Math.abs(Date.parse(occurredAt) - Date.parse(createdAt)) <= FORM_TIME_MS;

export function createPlaceService({ repository, clock, settings }: Core, { expenses, location }: Parts) {
  let lastAdded: Expense | null = null;

  async function attachPosition(added: Expense) {
    if (added.lat !== null || added.placeName !== null || !happenedWhenAdded(added)) return;
    if (nowInMs(clock) - Date.parse(added.createdAt) > JUST_ADDED_MS) return;
    const position = await findPosition(location, clock);
    if (!position) return;
    await repository.write(async (ledger) => {
      const expense = await expenseAwaitingPlace(ledger, added.id);
      if (!expense || !happenedWhenAdded(expense)) return;
      await ledger.update('expenses', [{ id: added.id, ...position }], { background: true });
      await movePhotosWith(ledger, expense, position, { background: true });
    });
  }

  // The expense is safe either way, and the map counts it as one without location.
  const locate = (added: Expense) => void attachPosition(added).catch(() => {});

  const declineOffer = () => settings.set(OFFER_ANSWERED, true);

  async function ask(): Promise<LocationPermission> {
    const answer = await location.ask();
    // The question first comes after a save, and that expense should get its place too.
    if (answer === 'granted' && lastAdded) locate(lastAdded);
    await declineOffer();
    return answer;
  }

  return {
    ask,
    declineOffer,

    async access(): Promise<{ permission: LocationPermission; shouldOffer: boolean }> {
      const permission = await location.permission();
      return { permission, shouldOffer: permission === 'unasked' && !(await settings.get(OFFER_ANSWERED)) };
    },

    /** For "Use my position", which may ask for permission. */
    async here(): Promise<Coordinates> {
      if ((await location.permission()) !== 'granted' && (await location.ask()) !== 'granted') {
        throw new Refusal('Location is not allowed for this app. Tap the map to set the pin instead.');
      }
      const position = await findPosition(location, clock);
      if (!position) throw new Refusal('Your position could not be found. Tap the map to set the pin instead.');
      return position;
    },

    start: () =>
      expenses.onAdded((added) => {
        lastAdded = added;
        locate(added);
      }),
  };
}
