import { getAllCountries } from 'countries-and-timezones';
import { SEEDED_CATEGORIES, SEEDED_PAYMENT_METHODS } from '@/lib/constants/seeds';
import { localCurrenciesOf } from '@/lib/domain/localCurrency';
import { parse } from '@/lib/domain/parse/parse';
import { isAsked } from '@/lib/domain/parse/reading';
import type { CurrencyCode, Day, Id } from '@/types/basics';
import type { ParseContext, ParseResult } from '@/types/parse';

/** A trip as a line of `npm run -s parse` describes it. */
export interface CaseTrip {
  home: CurrencyCode;
  used?: CurrencyCode[];
  local?: CurrencyCode;
  moved?: boolean;
  people?: string[];
  me?: string;
  fund?: boolean;
  today?: Day;
}

/** A line names one local currency, where the app would know the country and any dollars that circulate there. */
function localCurrencies(local: CurrencyCode): CurrencyCode[] {
  const issuer = local.slice(0, 2);
  const codes = issuer in getAllCountries() ? localCurrenciesOf(issuer) : [];
  return codes[0] === local ? codes : [local];
}

/** People's names serve as their ids. */
export function contextOf({
  home,
  used = [],
  local,
  moved = false,
  people = [],
  me,
  fund = false,
  today = '2026-06-10',
}: CaseTrip): ParseContext {
  return {
    today,
    homeCurrency: home,
    usedCurrencies: used,
    currencyByDay: {},
    localCurrencies: local ? localCurrencies(local) : [],
    moved,
    categories: SEEDED_CATEGORIES,
    learnedCategories: new Map(),
    paymentMethods: SEEDED_PAYMENT_METHODS,
    lastPaymentMethodId: null,
    usualPaymentMethodId: null,
    people: people.map((name) => ({ id: name, name, joinedOn: null, leftOn: null })),
    mePersonId: me ?? null,
    tripStart: today,
    hasFund: fund,
    fundName: '',
    settlesBy: 'shares',
    iPaidMeans: null,
  };
}

const nameIn = (list: { id: Id; name: string }[], id: Id | null) => list.find((entry) => entry.id === id)?.name ?? null;

export const answerTo = (say: string, trip: CaseTrip) => answerOf(parse(say, contextOf(trip)));

export function answerOf(result: ParseResult) {
  const { exchange, handover } = result;
  // Log it anyway would ask it.
  const isAmountOpen =
    result.amount.value !== null && isAsked(result.amount) && ['none', 'question'].includes(result.intent.value);
  const category = nameIn(SEEDED_CATEGORIES, result.category.value);
  return {
    item: result.item ?? (result.ask.includes('category') ? null : category),
    amount: result.amount.value,
    currency: result.currency.value,
    payment: nameIn(SEEDED_PAYMENT_METHODS, result.payment.value),
    category,
    sharedBy: result.sharedBy.value ?? [],
    payer: result.payer.value,
    date: result.day,
    intent: result.intent.value,
    ...(exchange?.gave && { gave: exchange.gave }),
    ...(exchange?.fee && { fee: exchange.fee }),
    ...(handover && { from: handover.from.value ?? [], to: handover.to.value }),
    ask: isAmountOpen ? [...new Set([...result.ask, 'amount'])] : result.ask,
    ...(result.problem && { problem: result.problem }),
  };
}
