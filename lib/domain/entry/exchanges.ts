import { SAME_CURRENCY } from '@/lib/domain/cash/exchangeForm';
import { readAmount } from '@/lib/domain/money/readAmount';
import { isAsked } from '@/lib/domain/parse/reading';
import type { Money } from '@/types/basics';
import type { Entry, EntryProblems, TypedSum } from '@/types/entry';
import type { ExchangeInput } from '@/types/rates';

const isBlank = ({ typed }: TypedSum) => typed.trim() === '';

function moneyOf({ typed, currency }: TypedSum): Money | null {
  const { amount } = readAmount(typed, currency);
  return amount ? { amount, currency } : null;
}

export function exchangeProblems({ heard, answers }: Entry): EntryProblems {
  if (!answers.exchange) return {};
  const { isWithdrawal, gave, fee } = answers.exchange;
  const given =
    !(isWithdrawal && isBlank(gave)) &&
    (readAmount(gave.typed, gave.currency).problem ?? (gave.currency === answers.currency && SAME_CURRENCY));
  const charged = !isBlank(fee) && readAmount(fee.typed, fee.currency, { allowZero: true }).problem;
  return {
    ...(given && { gave: given }),
    ...(charged && { fee: charged }),
    ...(isAsked(heard.payer) && answers.payerId === null && { people: 'Say whose money it was.' }),
  };
}

/** The exchange that gave `got`, and its fee. Until a withdrawal's cost is known, what it gave is what it got. */
export function exchangeOf({ heard, answers }: Entry, got: Money): { exchange: ExchangeInput; fee: Money | null } {
  const { isWithdrawal = false, gave: typedGave, fee } = answers.exchange ?? {};
  const gave = (typedGave && moneyOf(typedGave)) ?? got;
  const sides = {
    gaveAmount: gave.amount,
    gaveCurrency: gave.currency,
    gotAmount: got.amount,
    gotCurrency: got.currency,
  };
  return {
    exchange: { ...sides, isWithdrawal, day: answers.day ?? heard.day, ownerId: answers.payerId },
    fee: fee ? moneyOf(fee) : null,
  };
}
