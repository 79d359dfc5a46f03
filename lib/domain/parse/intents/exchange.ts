import { ROUGH_UNITS_PER_DOLLAR } from '@/lib/constants/sizes';
import { EXCHANGE } from '@/lib/constants/vocabulary/intents/exchange';
import { UNREAL, type Pattern } from '@/lib/constants/vocabulary/intents/patterns';
import type { Id, Money } from '@/types/basics';
import type { Reading } from '@/types/parse';
import { FUND } from '@/types/people';
import { withDefaultCurrency } from '../money/currency';
import { tripCurrencies } from '../money/currencyWords';
import type { MoneyReading } from '../money/money';
import { doubted, doubtful, isAsked, sure, unknown } from '../reading';
import type { IntentReader } from './intent';
import { matches } from './expressions';
import type { Outline } from './outline';

/** An exchange this many times off the usual rate has a misheard side. */
const FARTHEST_RATE = 2;
/** Of the cash received. */
const LARGEST_FEE = 0.25;

const moneyOf = (read: MoneyReading | null): Money | null =>
  read?.amount.value && read.currency.value ? { amount: read.amount.value, currency: read.currency.value } : null;

const inDollars = (money: Money | null) =>
  money ? Number(money.amount) / (ROUGH_UNITS_PER_DOLLAR[money.currency] ?? NaN) : NaN;

/** The places of the sums, by the words around each. */
function findSides(outline: Outline, isWithdrawal: boolean) {
  const follows = (pattern: Pattern) => (place: number) => matches(`${outline.textOf(0, place)} `, pattern);
  const isFeeNext = (place: number) => matches(outline.textOf(place + 1), EXCHANGE.feeAfter);
  const sums = outline.sums.filter((place, index) => index === 0 || !follows(EXCHANGE.rateBefore)(place));
  const fee =
    sums.find(isFeeNext) ??
    sums.find(follows(EXCHANGE.feeBefore)) ??
    sums.slice(1).find(follows(EXCHANGE.chargedBefore));
  const sides = sums.filter((place) => place !== fee);
  const said =
    sides.find(follows(EXCHANGE.intoBefore)) ??
    sides.filter(follows(EXCHANGE.gotBefore)).find((place) => !outline.is(place + 1, EXCHANGE.verb));
  // With no verb, "2,700 kwacha for 100 dollars" is told by which side is not local money.
  const { localCurrencies } = outline.context;
  const isOpen = sides.length === 2 && said === undefined && !isWithdrawal && !outline.says(EXCHANGE.verb);
  const foreign = sides.filter((place) => !localCurrencies.includes(outline.moneyAt(place).currency.value ?? ''));
  const gave =
    sides.find((place) => place !== said && follows(EXCHANGE.gaveBefore)(place)) ??
    (isOpen && foreign.length === 1 ? foreign[0] : undefined) ??
    sides.filter((place) => place !== said)[isWithdrawal && said === undefined ? 1 : 0];
  const got = said ?? sides.find((place) => place !== gave);
  return { got, gave, fee, isGotSaid: said !== undefined, hasMore: sides.length > 2 };
}

function readOwner(outline: Outline): Reading<Id> {
  const { mePersonId, hasFund } = outline.context;
  const named = outline.slots.filter(({ ids, word }) => ids && word !== 'EVERYONE');
  const ids = named.flatMap((slot) => slot.ids ?? []);
  if (ids.includes(FUND)) return sure(FUND);
  const owners = ids.length > 0 ? ids : mePersonId ? [mePersonId] : [];
  if (hasFund && !(outline.says(EXCHANGE.own) && owners.length === 1)) return unknown([FUND, ...owners]);
  return owners.length > 1 ? doubtful(owners) : sure(owners[0] ?? null);
}

function hasTwoCurrencies(outline: Outline): boolean {
  const [first, ...others] = outline.sums.map((place) => outline.moneyAt(place).currency.value);
  return others.some((currency) => currency !== first);
}

/** A cash exchange, or a withdrawal. */
export const exchange: IntentReader = {
  intent: 'exchange',
  cues: [EXCHANGE.withdrawal, EXCHANGE.change, EXCHANGE.changer],
  weigh(outline) {
    const [first = outline.slots.length] = outline.sums;
    const withdrawal = outline.says(EXCHANGE.fromFund) ? null : outline.find(EXCHANGE.withdrawal);
    const changer = outline.find(EXCHANGE.changer);
    const isChanged = outline.says(EXCHANGE.change) && outline.says(EXCHANGE.verb);
    const isSwap =
      (outline.says(EXCHANGE.change) || outline.says(EXCHANGE.swap) || outline.says(EXCHANGE.verb)) &&
      hasTwoCurrencies(outline);
    if (!withdrawal && !changer && !isChanged && !isSwap) return null;
    const { got, gave, fee } = findSides(outline, withdrawal !== null);
    if (fee !== undefined && got === undefined && gave === undefined) return null;
    // "Taxi 200 baht, then I withdrew some more".
    const boughtFirst = outline.hasThing({ start: 0, end: Math.min(first, (withdrawal ?? changer)?.start ?? first) });
    if (boughtFirst && !isChanged && !(withdrawal && withdrawal.start < first))
      return withdrawal || isSwap ? 'possible' : null;
    return outline.findAny([UNREAL, EXCHANGE.purchase]) ? 'likely' : 'sure';
  },
  read(outline) {
    const { context } = outline;
    const isWithdrawal = outline.says(EXCHANGE.withdrawal);
    const places = findSides(outline, isWithdrawal);
    // What was given is home money unless it is said, and what was got is then something else.
    const given =
      places.gave === undefined
        ? null
        : outline.moneyAt(places.gave, withDefaultCurrency(context, context.homeCurrency));
    const gave = moneyOf(given);
    const others = [...context.localCurrencies, ...tripCurrencies(context)].filter((code) => code !== gave?.currency);
    const [likeliest = context.homeCurrency] = others;
    const received = outline.moneyAt(places.got, gave ? withDefaultCurrency(context, likeliest) : context);
    const got = moneyOf(received);
    const charged =
      places.fee === undefined
        ? null
        : outline.moneyAt(places.fee, withDefaultCurrency(context, got?.currency ?? likeliest));
    const fee = moneyOf(charged);

    const rate = inDollars(got) / inDollars(gave);
    // Travellers mostly sell home money, so buying it has to be said in so many words.
    const mayBeReversed =
      !!gave &&
      got?.currency === context.homeCurrency &&
      !places.isGotSaid &&
      !outline.says(`(${EXCHANGE.verb}) .*SUM`);
    const isOdd =
      mayBeReversed ||
      rate > FARTHEST_RATE ||
      rate < 1 / FARTHEST_RATE ||
      inDollars(fee) > inDollars(got) * LARGEST_FEE;
    const lacksFee = !fee && outline.says(EXCHANGE.fee) && !outline.says(EXCHANGE.noFee);
    const isUnsure = [given, charged].some((side) => side && (isAsked(side.amount) || isAsked(side.currency)));
    const isWhole = (isWithdrawal || gave !== null) && gave?.currency !== got?.currency && !places.hasMore;
    return {
      ...received,
      amount: isOdd || lacksFee || isUnsure || !isWhole ? doubted(received.amount) : received.amount,
      // Where the sums do not fit together, they may have changed places.
      currency: isOdd && gave ? doubted(received.currency, gave.currency) : received.currency,
      payer: readOwner(outline),
      exchange: { isWithdrawal, gave, fee },
    };
  },
};
