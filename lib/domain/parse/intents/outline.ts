import { ARTICLES } from '@/lib/constants/vocabulary/grammar';
import { HANDOVER } from '@/lib/constants/vocabulary/intents/handover';
import { HEDGE, PART_OF, type Pattern } from '@/lib/constants/vocabulary/intents/patterns';
import { everyoneOn } from '@/lib/domain/presence';
import type { Decimal, Id } from '@/types/basics';
import type { ParseContext } from '@/types/parse';
import { FUND } from '@/types/people';
import { readDay, type DayReading } from '../day/day';
import { isOnTrip } from '../money/currencyWords';
import { readMoney, type MoneyReading } from '../money/money';
import { isWhole } from '../money/numerals';
import { findPrices, type Prices } from '../money/prices';
import type { Quantity } from '../money/quantities';
import { findPayments } from '../paymentWords';
import { Roster } from '../people/names';
import { teamAt } from '../people/team';
import { doubted } from '../reading';
import { Sentence } from '../text/sentence';
import { isWithin, type Span } from '../text/tokens';
import { expressionOf, matches } from './expressions';

/** A word of the outline, and the tokens that it stands for. */
export interface Slot extends Span {
  word: string;
  /** Who is meant. */
  ids?: Id[];
  isUnsure?: boolean;
  price?: Quantity;
}

const wordsIn = (text: string) => text.split(' ').filter(Boolean).length;

function partyAt(roster: Roster, start: number, everyone: Id[]): Slot | null {
  const { sentence } = roster;
  const noun = roster.fundAt(start) ? start : sentence.skip(ARTICLES, start);
  const fund = roster.fundAt(noun);
  if (fund) return { start, end: noun + fund, word: 'FUND', ids: [FUND] };
  const team = teamAt(roster, start, everyone, false);
  if (team) return { start, end: team.end, word: 'EVERYONE', ids: team.options[0], isUnsure: !team.isSure };
  const owner = roster.ownerAt(start);
  const name = owner ?? roster.nameAt(start);
  if (!name || name.isMe) return null;
  if (!name.isExact && (!sentence.isCapitalised(start) || matches(sentence.word(start), HANDOVER.giving))) return null;
  return { start, end: name.end, word: owner ? "NAME's" : 'NAME', ids: name.ids, isUnsure: name.ids.length > 1 };
}

/** "That one" holds no price. */
const isPronoun = ({ value, isSpelled, currency }: Quantity) => isSpelled && !currency && value.eq(1);

/** A sentence with its money, people and days read and put as one word each, so that patterns can tell its intent. */
export class Outline {
  readonly sentence: Sentence;
  readonly when: DayReading;
  readonly everyone: Id[];
  readonly slots: Slot[] = [];
  readonly text: string;
  /** The places of the sums among the slots. */
  readonly sums: number[];
  private readonly found: Prices;

  constructor(
    source: Sentence,
    readonly context: ParseContext,
  ) {
    const sentence = (this.sentence = new Sentence(source));
    const roster = new Roster(sentence, context);
    findPayments(sentence, context);
    this.when = readDay(roster);
    this.everyone = everyoneOn(context.people, this.when.day, context.tripStart).map(({ id }) => id);
    const read = sentence.scan((index) => partyAt(roster, index, this.everyone));
    for (const party of read) sentence.claim(party, 'people');
    this.found = findPrices(sentence, context);
    const { prices, asides = [] } = this.found;
    for (const price of [
      ...prices,
      ...asides.filter(
        ({ currency }) => currency && (currency.certainty === 'firm' || currency.usual || isOnTrip(currency, context)),
      ),
    ]) {
      if (!isPronoun(price)) read.push({ start: price.start, end: price.end, word: 'SUM', price });
    }
    // The "400, no" of "400, no, 500".
    const takenBack = {
      start: sentence.tokens.findIndex((_, index) => sentence.role(index) === 'price'),
      end: sentence.has('correction') ? (prices[0]?.start ?? 0) : 0,
    };
    const starting = new Map(read.map((slot) => [slot.start, slot]));
    for (let start = 0; start < sentence.length;) {
      const slot = starting.get(start) ?? { start, end: start + 1, word: sentence.word(start) };
      if (sentence.role(start) === 'day') slot.word = 'DAY';
      while (slot.word === 'DAY' && sentence.role(slot.end) === 'day') slot.end++;
      const isOfPrice = sentence.role(start) === 'price' || sentence.role(start) === 'correction';
      const isTakenBack = !slot.price && isOfPrice && isWithin(start, takenBack);
      if (!isTakenBack) this.slots.push(slot);
      start = slot.end;
    }
    this.text = this.textOf(0);
    this.sums = this.slots.flatMap(({ price }, place) => (price ? place : []));
  }

  /** The 500 of "550, not 500". */
  get retracted(): Decimal | null {
    return this.found.retracted?.[0]?.value.toFixed() ?? null;
  }

  textOf(start: number, end?: number): string {
    return this.slots
      .slice(start, end)
      .map(({ word }) => word)
      .join(' ');
  }

  says(pattern: Pattern): boolean {
    return matches(this.text, pattern);
  }

  /** The places of the first match at or after `from`. */
  find(pattern: Pattern, from = 0): Span | null {
    const text = from === 0 ? this.text : this.textOf(from);
    const match = expressionOf(pattern).exec(text);
    if (!match) return null;
    const start = from + wordsIn(text.slice(0, match.index));
    return { start, end: start + wordsIn(match[0]) };
  }

  /** The first match of the first pattern that has one. */
  findAny(patterns: Pattern[], from = 0): Span | null {
    return patterns.reduce<Span | null>((found, pattern) => found ?? this.find(pattern, from), null);
  }

  findAll(pattern: Pattern, from = 0): Span[] {
    const first = from < this.slots.length ? this.find(pattern, from) : null;
    return first ? [first, ...this.findAll(pattern, Math.max(first.end, from + 1))] : [];
  }

  is(place: number, pattern: Pattern): boolean {
    return matches(this.slots[place]?.word ?? '?', pattern);
  }

  tokensOf({ start, end }: Span): Span {
    const { length } = this.sentence;
    return { start: this.slots[start]?.start ?? length, end: this.slots[end]?.start ?? length };
  }

  /** The words of these places, as they were written. */
  wordsOf(places: Span): string {
    return this.sentence.textOf(this.tokensOf(places));
  }

  /** Whether a thing that one buys is named in these places. */
  hasThing(places: Span = { start: 0, end: this.slots.length }): boolean {
    const { sentence } = this;
    return this.slots
      .slice(places.start, places.end)
      .some(({ start }) => sentence.isFree(start) && sentence.keyword(start)?.value.strength === 'head');
  }

  /** The sentence afresh for the expense reader, less the words at these places. */
  without(places: Span[]): Sentence {
    const cuts = places.map((span) => this.tokensOf(span));
    return new Sentence(this.sentence.tokens.filter((_, index) => !cuts.some((cut) => isWithin(index, cut))));
  }

  /** The sum at a place, as money that bought nothing. With no place, both fields are as for a sentence with no price. */
  moneyAt(place: number | undefined, context = this.context): MoneyReading {
    const price = place === undefined ? undefined : this.slots[place]?.price;
    const currency = price?.currency ?? (price && this.sums.length === 1 ? this.found.currency : null);
    const found = { prices: price ? [price] : [], counts: [], currency };
    const purchase = { range: 'any', isBulk: false } as const;
    const money = readMoney(
      { found, sum: null, hasStrayWord: false, purchase, sharers: 0, day: this.when.day },
      context,
    );
    // "They refunded 90 of it".
    const parts = this.found.counts
      .filter(
        ({ end, value }) =>
          this.sentence.at(PART_OF, end) && isWhole(value) && value.gt(1) && value.lt(money.amount.value ?? 0),
      )
      .map(({ value }) => value.toFixed());
    return this.says(HEDGE) || parts.length > 0 ? { ...money, amount: doubted(money.amount, ...parts) } : money;
  }

  /** The one sum of the sentence. Any other is offered too. */
  money(place = this.sums[0], context = this.context): MoneyReading {
    const money = this.moneyAt(place, context);
    const others = this.sums.filter((other) => other !== place).map((other) => this.moneyAt(other));
    const alike = others.flatMap(({ amount, currency }) =>
      currency.value === money.currency.value ? amount.options : [],
    );
    return others.length > 0 ? { ...money, amount: doubted(money.amount, ...alike) } : money;
  }
}
