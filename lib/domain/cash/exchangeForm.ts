import * as z from 'zod/mini';
import { currencyField, dayField, typedAmountField, unlessBlank } from '@/lib/domain/fields';
import { toTyped } from '@/lib/domain/money/format';
import type { CurrencyCode, Day, Id } from '@/types/basics';
import type { OwnerId } from '@/types/cash';
import type { Exchange, ExchangeInput } from '@/types/rates';

export const SAME_CURRENCY = 'Choose two different currencies.';

/** Amounts are the text as typed, and a currency is empty until one is chosen. */
export interface ExchangeValues {
  day: Day;
  ownerId: OwnerId;
  isWithdrawal: boolean;
  /** For a withdrawal, the statement's figure, which can be left empty. */
  gaveAmount: string;
  gaveCurrency: CurrencyCode;
  gotAmount: string;
  gotCurrency: CurrencyCode;
  fee: string;
  feeMethodId: Id;
}

export function exchangeValues(exchange: Exchange, home: CurrencyCode): ExchangeValues {
  const { day, ownerId = null, isWithdrawal = false, gaveAmount, gaveCurrency, gotAmount, gotCurrency } = exchange;
  const gave =
    gaveCurrency === gotCurrency
      ? { gaveAmount: '', gaveCurrency: home }
      : { gaveAmount: toTyped(gaveAmount), gaveCurrency };
  return { day, ownerId, isWithdrawal, ...gave, gotAmount: toTyped(gotAmount), gotCurrency, fee: '', feeMethodId: '' };
}

/** A withdrawal in the account's own currency has no other side. */
export const hasOtherSide = ({ isWithdrawal, gaveCurrency, gotCurrency }: ExchangeValues): boolean =>
  !isWithdrawal || gaveCurrency !== gotCurrency;

/** With a fund, every exchange has to say whose it was. */
export function exchangeForm(values: ExchangeValues, hasFund: boolean) {
  const { isWithdrawal, ownerId, feeMethodId: paymentMethodId } = values;
  const gave = typedAmountField(values.gaveCurrency);
  const got = typedAmountField(values.gotCurrency);
  return z.pipe(
    z.object({
      day: dayField,
      ownerId: z.unknown().check(z.refine(() => ownerId !== null || !hasFund, 'Say whose money it was.')),
      gaveAmount: !isWithdrawal ? gave : hasOtherSide(values) ? unlessBlank(gave) : z.transform(() => null),
      gaveCurrency: currencyField,
      gotAmount: got,
      gotCurrency: currencyField.check(z.refine((code) => isWithdrawal || code !== values.gaveCurrency, SAME_CURRENCY)),
      fee: unlessBlank(typedAmountField(values.gotCurrency, { allowZero: true })),
      feeMethodId: z.string(),
    }),
    z.transform(({ day, gaveAmount, gaveCurrency, gotAmount, gotCurrency, fee }) => {
      const given =
        gaveAmount === null ? { gaveAmount: gotAmount, gaveCurrency: gotCurrency } : { gaveAmount, gaveCurrency };
      const exchange: ExchangeInput = { day, ownerId, isWithdrawal, ...given, gotAmount, gotCurrency };
      return { exchange, fee: fee === null || fee === '0' ? null : { amount: fee, paymentMethodId } };
    }),
  );
}
