import { useState } from 'react';
import { useForm, useWatch, type Resolver } from 'react-hook-form';
import { toTyped } from '@/lib/domain/money/format';
import { readAmount } from '@/lib/domain/money/readAmount';
import { formatExchangeRate } from '@/lib/domain/rates/formatRate';
import { useAction } from '@/lib/hooks/useAction';
import { useServices } from '@/lib/hooks/useServices';
import { SAME_CURRENCY } from '@/lib/services/rates/exchanges';
import type { CurrencyCode } from '@/types/basics';
import type { Exchange, ExchangeInput } from '@/types/rates';
import type { Trip } from '@/types/trip';

/** The form's values have the exchange's shape, with amounts as typed and an empty currency until one is chosen. */
function readExchange(values: ExchangeInput) {
  const gave = readAmount(values.gaveAmount, values.gaveCurrency);
  const got = readAmount(values.gotAmount, values.gotCurrency || values.gaveCurrency);
  const isSame = values.gotCurrency === values.gaveCurrency;
  const gotCurrency = isSame ? SAME_CURRENCY : values.gotCurrency ? undefined : 'Choose a currency.';
  const isValid = gave.amount !== undefined && got.amount !== undefined && !gotCurrency;
  return {
    input: isValid ? { ...values, gaveAmount: gave.amount, gotAmount: got.amount } : null,
    problems: { gaveAmount: gave.problem, gotAmount: got.problem, gotCurrency },
  };
}

const resolver: Resolver<ExchangeInput> = (values) => {
  const { input, problems } = readExchange(values);
  if (input) return { values: input, errors: {} };
  const found = Object.entries(problems).filter(([, message]) => message);
  return {
    values: {},
    errors: Object.fromEntries(found.map(([field, message]) => [field, { type: 'value', message }])),
  };
};

export function useExchangeForm(trip: Trip, saved: Exchange | null, likely: CurrencyCode[], onSaved: () => void) {
  const { rates, clock, newId } = useServices();
  const [id] = useState(() => saved?.id ?? newId());
  const { control, handleSubmit, formState } = useForm<ExchangeInput>({
    resolver,
    defaultValues: {
      day: saved?.day ?? clock.now().day,
      gaveAmount: saved ? toTyped(saved.gaveAmount) : '',
      gaveCurrency: saved?.gaveCurrency ?? trip.homeCurrency,
      gotAmount: saved ? toTyped(saved.gotAmount) : '',
      gotCurrency: saved?.gotCurrency ?? likely.find((currency) => currency !== trip.homeCurrency) ?? '',
    },
  });
  const values = useWatch({ control, compute: (all: ExchangeInput) => all });
  const { input } = readExchange(values);
  const save = useAction(
    async (exchange: ExchangeInput) => {
      await (saved ? rates.editExchange(trip.id, id, exchange) : rates.addExchange(trip.id, exchange, id));
      onSaved();
    },
    { isInline: true },
  );

  return {
    control,
    rate: input && formatExchangeRate(input),
    isDirty: formState.isDirty,
    isBusy: save.isBusy,
    failure: save.error,
    submit: () => void handleSubmit((exchange) => save.run(exchange))(),
  };
}
