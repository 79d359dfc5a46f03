import { useState } from 'react';
import * as z from 'zod/mini';
import { currencyField, dayField, typedAmountField } from '@/lib/domain/fields';
import { toTyped } from '@/lib/domain/money/format';
import { describeRepricing } from '@/lib/domain/rates/exchangeEffect';
import { formatExchangeRate } from '@/lib/domain/rates/formatRate';
import { useAction } from '@/lib/hooks/useAction';
import { useDraft } from '@/lib/hooks/useDraft';
import { useServices } from '@/lib/hooks/useServices';
import { keptGaveRate, SAME_CURRENCY } from '@/lib/services/rates/exchanges';
import type { CurrencyCode } from '@/types/basics';
import type { Exchange, ExchangeInput } from '@/types/rates';
import type { Trip } from '@/types/trip';
import { useCashCounts, useExchanges } from './queries';

// The draft has the exchange's shape, with amounts as typed and an empty currency until one is chosen.
const schemaFor = ({ gaveCurrency, gotCurrency }: ExchangeInput) =>
  z.object({
    day: dayField,
    gaveAmount: typedAmountField(gaveCurrency),
    gaveCurrency: currencyField,
    gotAmount: typedAmountField(gotCurrency),
    gotCurrency: currencyField.check(z.refine((currency) => currency !== gaveCurrency, SAME_CURRENCY)),
  });

export function useExchangeForm(trip: Trip, saved: Exchange | null, likely: CurrencyCode[], onSaved: () => void) {
  const { rates, clock, newId } = useServices();
  const [{ id, day }] = useState(() => saved ?? { id: newId(), day: clock.now().day });
  const draft = useDraft<ExchangeInput, ExchangeInput>(
    {
      day,
      gaveAmount: saved ? toTyped(saved.gaveAmount) : '',
      gaveCurrency: saved?.gaveCurrency ?? trip.homeCurrency,
      gotAmount: saved ? toTyped(saved.gotAmount) : '',
      gotCurrency: saved?.gotCurrency ?? likely.find((currency) => currency !== trip.homeCurrency) ?? '',
    },
    schemaFor,
  );
  const save = useAction(
    async () => {
      const input = draft.check();
      if (!input) return;
      await (saved ? rates.editExchange(trip.id, id, input) : rates.addExchange(trip.id, input, id));
      onSaved();
    },
    { isInline: true },
  );
  const { data: typed } = schemaFor(draft.values).safeParse(draft.values);
  const before = useExchanges(trip)?.exchanges ?? [];
  const cash = useCashCounts(trip.id) ?? [];
  const others = before.filter((exchange) => exchange.id !== id);
  const effectOf = (after: Exchange[]) => describeRepricing({ before, after }, cash, trip.homeCurrency);
  return {
    draft,
    save,
    rate: typed && formatExchangeRate(typed),
    effectOfSaving:
      typed && effectOf([...others, { ...typed, id, tripId: trip.id, gaveRate: keptGaveRate(saved, typed) }]),
    effectOfDeleting: effectOf(others),
  };
}

export type ExchangeDraft = ReturnType<typeof useExchangeForm>['draft'];
