import Big from 'big.js';
import { OTHER_CATEGORY_ID } from '@/lib/constants/seeds';
import { isCashMethod } from '@/lib/domain/cash/methods';
import { fundsPurse } from '@/lib/domain/cash/purses';
import { describeUndrawn } from '@/lib/domain/cash/wording';
import { moveToDay } from '@/lib/domain/days';
import { Refusal } from '@/lib/domain/errors';
import { NO_PLACE } from '@/lib/domain/expenses/draft';
import { defaultSharing, equalShares } from '@/lib/domain/presence';
import type { Core } from '@/lib/services/core';
import type { ExpenseService } from '@/lib/services/expenses/expenseService';
import { putExchange } from '@/lib/services/rates/exchanges';
import { repriceTrip } from '@/lib/services/rates/reprice';
import { tripCash } from '@/lib/storage/queries/cash';
import { requireTrip } from '@/lib/storage/queries/trips';
import type { CurrencyCode, Day, Decimal, Id, Money } from '@/types/basics';
import type { OwnerId } from '@/types/cash';
import type { Expense } from '@/types/expense';
import { FUND } from '@/types/people';
import type { ExchangeInput } from '@/types/rates';

export interface Fee {
  amount: Decimal;
  /** The currency got, unless given. */
  currency?: CurrencyCode;
  paymentMethodId: Id;
}

export interface Shortfall extends Money {
  ownerId: OwnerId;
  /** What was counted, which is what the purse must hold afterwards. */
  counted: Decimal;
  categoryId: Id;
}

const feeIdOf = (exchangeId: Id) => `${exchangeId}.fee`;

/** The expenses that come of handling cash. A form gives its own `id`, so that submitting it twice makes one. */
export function createCashService({ repository, clock, newId }: Core, { expenses }: { expenses: ExpenseService }) {
  /** The fund's are everyone's. A person's are their own. */
  const paidBy = (tripId: Id, payerId: OwnerId, day: Day) =>
    repository.read(async (ledger) => {
      const usual = defaultSharing(
        await requireTrip(ledger, tripId),
        await ledger.list('people', tripId),
        day,
        payerId,
      );
      const shares = payerId === null || payerId === FUND ? usual.shares : equalShares([payerId]);
      return { ...usual, shares, ...moveToDay(clock.now(), day), ...NO_PLACE, note: '' };
    });

  /** A withdrawal or an exchange and its fee, both or neither. The fee is an ordinary expense. */
  async function withdrawWithFee(tripId: Id, withdrawal: ExchangeInput, fee: Fee, id = newId()): Promise<void> {
    const { ownerId = null, day, gotCurrency, isWithdrawal } = withdrawal;
    const input = { ...(await paidBy(tripId, ownerId, day)), ...fee, currency: fee.currency ?? gotCurrency };
    await expenses.add(
      tripId,
      { ...input, item: isWithdrawal ? 'Withdrawal fee' : 'Exchange fee', categoryId: OTHER_CATEGORY_ID },
      { id: feeIdOf(id), alongside: (ledger) => putExchange(ledger, tripId, withdrawal, id) },
    );
    await repriceTrip(repository, tripId);
  }

  /** Takes back a withdrawal or an exchange, and in the same write any fee that came with it. */
  async function undoWithFee(tripId: Id, id: Id): Promise<void> {
    await repository.write(async (ledger) => {
      await ledger.remove('expenses', [feeIdOf(id)]);
      await ledger.remove('exchanges', [id]);
    });
    await repriceTrip(repository, tripId);
  }

  async function recordShortfall(tripId: Id, shortfall: Shortfall, id = newId()): Promise<Expense> {
    const { ownerId, counted, ...money } = shortfall;
    const method = (await repository.read((ledger) => ledger.list('paymentMethods'))).find(isCashMethod);
    if (!method) throw new Refusal('No payment method is marked as cash. Mark one in Settings.');
    const input = { ...(await paidBy(tripId, ownerId, clock.now().day)), ...money, paymentMethodId: method.id };
    return expenses.add(
      tripId,
      { ...input, item: 'Cash not accounted for' },
      {
        id,
        // An entry can arrive between the count and the tap.
        async alongside(ledger) {
          const { holdings, books } = await tripCash(ledger, await requireTrip(ledger, tripId));
          // What those will draw would be counted a second time.
          const undrawn = ownerId === FUND && money.currency === books.home ? fundsPurse(books).undrawnCount : 0;
          if (undrawn > 0) throw new Refusal(describeUndrawn(undrawn, books.home));
          const left = holdings.find((each) => each.ownerId === ownerId && each.currency === money.currency)?.left;
          if (!left || !new Big(left).eq(counted))
            throw new Refusal('The cash has changed meanwhile. Check the figures.');
        },
      },
    );
  }

  return { withdrawWithFee, undoWithFee, recordShortfall };
}
