import { useState } from 'react';
import { exchangeForm, exchangeValues, type ExchangeValues } from '@/lib/domain/cash/exchangeForm';
import { isCashMethod } from '@/lib/domain/cash/methods';
import { describeExchangeRate } from '@/lib/domain/cash/wording';
import { Refusal } from '@/lib/domain/errors';
import { describeRepricing } from '@/lib/domain/rates/exchangeEffect';
import { useRecentChoices } from '@/lib/hooks/expenses/queries';
import { usePaymentMethods } from '@/lib/hooks/lists/queries';
import { useCashCounts } from '@/lib/hooks/rates/queries';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useDraft } from '@/lib/hooks/shared/useDraft';
import { useServices } from '@/lib/hooks/shared/useServices';
import { keptGaveRate } from '@/lib/services/rates/exchanges';
import type { TripCash } from '@/lib/storage/queries/cash';
import type { Exchange } from '@/types/rates';
import type { Trip } from '@/types/trip';

/** An exchange to edit, or what a new one starts with. */
export type ExchangeSubject = Exchange | Partial<ExchangeValues>;

export function useExchangeForm(trip: Trip, cash: TripCash, subject: ExchangeSubject, onSaved: () => void) {
  const services = useServices();
  const { rates, clock, newId } = services;
  const { homeCurrency: home, id: tripId } = trip;
  const saved = 'id' in subject ? subject : null;
  const [{ id, day }] = useState(() => saved ?? { id: newId(), day: clock.now().day });
  const before = cash.books.exchanges;
  const used = useRecentChoices(tripId).data?.usedCurrencies ?? [];
  const likely = [...new Set([...used, ...before.map(({ gotCurrency }) => gotCurrency).reverse(), home])];
  const cards = (usePaymentMethods() ?? []).filter((method) => !isCashMethod(method));
  const blank: ExchangeValues = {
    day,
    ownerId: trip.usualPayerId ?? (cash.hasFund ? null : trip.mePersonId),
    isWithdrawal: false,
    gaveAmount: '',
    gaveCurrency: home,
    gotAmount: '',
    gotCurrency: likely.find((currency) => currency !== home) ?? '',
    fee: '',
    feeMethodId: cards[0]?.id ?? '',
  };
  const schemaFor = (values: ExchangeValues) => exchangeForm(values, cash.hasFund);
  const draft = useDraft(saved ? exchangeValues(saved, home) : { ...blank, ...subject }, schemaFor);

  const save = useAction(
    async () => {
      const { exchange, fee } = draft.check() ?? {};
      if (!exchange) return;
      if (fee && cards.length === 0) throw new Refusal('A fee goes on a card. Add one in Settings first.');
      if (saved) await rates.editExchange(tripId, id, exchange);
      else
        await (fee
          ? services.cash.withdrawWithFee(tripId, exchange, fee, id)
          : rates.addExchange(tripId, exchange, id));
      onSaved();
    },
    { isInline: true },
  );

  const input = schemaFor(draft.values).safeParse(draft.values).data?.exchange;
  const typed = input && { ...input, id, tripId, gaveRate: keptGaveRate(saved, input) };
  const counts = useCashCounts(tripId) ?? [];
  const others = before.filter((exchange) => exchange.id !== id);
  const effectOf = (after: Exchange[]) => describeRepricing({ before, after }, counts, home);
  return {
    draft,
    saved,
    save,
    likely,
    cards,
    rate: typed && describeExchangeRate(typed, home),
    effectOfSaving: typed && effectOf([...others, typed]),
    effectOfDeleting: effectOf(others),
  };
}

export type ExchangeForm = ReturnType<typeof useExchangeForm>;
