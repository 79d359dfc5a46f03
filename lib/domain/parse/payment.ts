import { OTHER_PAYMENT_WORDS, PAYMENT_GRAMMAR as GRAMMAR, PAYMENT_WORDS } from '@/lib/constants/vocabulary/payments';
import { SEEDED_PAYMENT_METHODS } from '@/lib/constants/seeds';
import type { Id } from '@/types/basics';
import type { ParseContext, Reading } from '@/types/parse';
import { doubtful, sure, unique } from './reading';
import { standing } from './text/corrections';
import { lazy, PhraseTable } from './text/phrases';
import type { Sentence } from './text/sentence';
import type { Span } from './text/tokens';

export interface PaymentMention extends Span {
  methodIds: Id[];
  /** The user's own word, an everyday one, or a service that may be any method. The first outranks the rest. */
  source: 'own' | 'everyday' | 'guess';
}

type Meaning = Omit<PaymentMention, keyof Span>;

const everydayTable = lazy(() => {
  const table = new PhraseTable<Meaning>();
  for (const [id, words] of Object.entries(OTHER_PAYMENT_WORDS)) table.add(words, { methodIds: [id], source: 'guess' });
  for (const [id, words] of Object.entries(PAYMENT_WORDS)) table.add(words, { methodIds: [id], source: 'everyday' });
  // So that "card" is still heard as a payment, and asked about, after the method is deleted.
  for (const { id, name, aliases } of SEEDED_PAYMENT_METHODS) {
    table.add([name, ...aliases].join(), { methodIds: [id], source: 'everyday' });
  }
  return table;
});

function ownTable({ paymentMethods }: ParseContext): PhraseTable<Id[]> {
  const table = new PhraseTable<Id[]>();
  for (const { id, name, aliases } of paymentMethods) {
    for (const phrase of [name, ...aliases]) table.update(phrase, (known = []) => unique([...known, id]));
  }
  return table;
}

function mentionAt(sentence: Sentence, start: number, own: PhraseTable<Id[]>): PaymentMention | null {
  const named = sentence.match(own, start);
  const everyday = sentence.match(everydayTable(), start);
  const isSeeded =
    everyday?.end === named?.end &&
    everyday?.value.source === 'everyday' &&
    named?.value.join() === everyday.value.methodIds.join();
  const isOwn = named && named.end >= (everyday?.end ?? 0) && !isSeeded;
  // "Visa card" is the user's Visa method, if there is one.
  const isOwnBrand = named && everyday && !isOwn && !SEEDED_PAYMENT_METHODS.some(({ id }) => named.value.includes(id));
  if (named && (isOwn || isOwnBrand))
    return { start, end: Math.max(named.end, everyday?.end ?? 0), methodIds: named.value, source: 'own' };
  return everyday && { start, end: everyday.end, ...everyday.value };
}

const leadInBefore = (sentence: Sentence, start: number): number =>
  sentence.before(GRAMMAR.leadIn, sentence.skipBack(GRAMMAR.owner, start));

/** Claims every word that may be a payment. Which of them are is settled once the price is known. */
export function findPayments(sentence: Sentence, context: ParseContext): PaymentMention[] {
  const own = ownTable(context);
  const mentions: PaymentMention[] = [];
  for (const found of sentence.scan((index) => mentionAt(sentence, index, own))) {
    const names = [sentence.keyword(found.start), sentence.keyword(found.end - 1)];
    if (names.some((name) => name && (name.start < found.start || name.end > found.end))) continue;
    const last = mentions[mentions.length - 1];
    const isOnePhrase =
      last?.end === found.start &&
      sentence.gap(found.start) !== 'pause' &&
      found.source === 'everyday' &&
      (last.source !== 'everyday' || last.methodIds[0] === found.methodIds[0]) &&
      !sentence.at('cash', found.start);
    if (last && isOnePhrase) last.end = found.end;
    else mentions.push(found);
  }
  return mentions.map((mention) => {
    const kinds = sentence.skipBack(GRAMMAR.cardKind, mention.start);
    const isDescribed =
      sentence.gap(mention.start) !== 'pause' &&
      !sentence.isContent(kinds - 1) &&
      !sentence.before('for, for the, for our, at, at the, to the, whole, entire, with the whole', kinds) &&
      kinds > 0 &&
      mention.methodIds[0] !== 'cash';
    const span = {
      start:
        isDescribed || (kinds < mention.start && sentence.tokens[kinds - 1]?.kind === 'figure') ? kinds : mention.start,
      end: mention.end + sentence.next(GRAMMAR.trailer, mention.end),
    };
    sentence.claim(span, 'payment');
    return { ...mention, ...span };
  });
}

type Standing = 'payment' | 'likely' | 'item';

/** "Card" is the payment in "lunch 15 card" and the item in "Navigo card 15". */
function standingOf(sentence: Sentence, { start, end, source }: PaymentMention, price: Span | undefined): Standing {
  if (end - start > 1 || (source === 'own' && !sentence.keyword(start)) ? true : !sentence.at(GRAMMAR.alsoItems, start))
    return 'payment';
  const lead = sentence.skipBack(GRAMMAR.owner, start);
  const runsOn = sentence.gap(start) !== 'pause';
  if (runsOn && sentence.before(GRAMMAR.objectOf, lead)) return 'item';
  const hasItem = sentence.hasContent({ start: 0, end: sentence.length });
  if (leadInBefore(sentence, start))
    return sentence.word(lead - 1) === 'on' && (!hasItem || sentence.word(lead) === 'a') ? 'likely' : 'payment';
  const isMostlyItem = sentence.at(GRAMMAR.mostlyItems, start) > 0;
  const followsWord = runsOn && sentence.isContent(start - 1);
  const opens = !sentence.hasContent({ start: 0, end: start });
  if (price && start >= price.end) {
    if (followsWord)
      return sentence.keyword(start - 1) || !(isMostlyItem || sentence.before('a, an', start - 1)) ? 'likely' : 'item';
    const leadsOn = sentence.continuesAt(end) || sentence.next('to, from', end) > 0;
    if (opens && leadsOn && isMostlyItem) return 'item';
    return opens || leadsOn ? 'likely' : 'payment';
  }
  if (opens)
    return isMostlyItem || sentence.at(GRAMMAR.opensAsItem, start) || sentence.next('for', end) ? 'item' : 'likely';
  if (!followsWord) return isMostlyItem && runsOn ? 'item' : 'likely';
  if (!price && !isMostlyItem) return 'likely';
  return sentence.keyword(start - 1) && !(isMostlyItem && price) ? 'likely' : 'item';
}

const isRefused = (sentence: Sentence, { start, end }: Span) =>
  (sentence.gap(start) !== 'pause' && sentence.isFree(start - 1) && sentence.before(GRAMMAR.refusal, start) > 0) ||
  sentence.next(GRAMMAR.failure, end) > 0;

export function readPayment(
  sentence: Sentence,
  found: PaymentMention[],
  price: Span | undefined,
  context: ParseContext,
): Reading<Id> {
  const { paymentMethods, usualPaymentMethodId, lastPaymentMethodId } = context;
  const standings = found.map((mention) => standingOf(sentence, mention, price));
  const corrected = standing(
    sentence,
    found.filter((_, index) => standings[index] !== 'item'),
  );
  const isPlain = (mention: PaymentMention) => standings[found.indexOf(mention)] === 'payment';
  const isAfterPrice = (mention: PaymentMention) => !price || mention.start >= price.end;
  const hasPlain = corrected.some(isPlain);
  const isLastOfSeveral = (mention: PaymentMention) =>
    mention === corrected[corrected.length - 1] && (isAfterPrice(mention) || corrected.length === 1);
  const staysPayment = (mention: PaymentMention) =>
    isPlain(mention) ||
    (!hasPlain && isLastOfSeveral(mention)) ||
    (isAfterPrice(mention) &&
      sentence.hasContent({ start: 0, end: mention.start }) &&
      !sentence.isContent(mention.start - 1));
  const spoken = corrected.filter(staysPayment);
  found.forEach((mention, index) => {
    if (standings[index] === 'item' || (corrected.includes(mention) && !spoken.includes(mention)))
      sentence.claim(mention, undefined);
  });

  const allIds = paymentMethods.map(({ id }) => id);
  const existing = (ids: (Id | null)[]) => unique(ids).filter((id): id is Id => id !== null && allIds.includes(id));
  const accepted = spoken.filter((mention) => !isRefused(sentence, mention));
  const named = unique(accepted.flatMap(({ methodIds }) => methodIds));
  const [only] = existing(named);
  if (only && named.length === 1 && accepted.some(({ source }) => source !== 'guess')) return sure(only);
  const [usual] = existing([usualPaymentMethodId]);
  if (usual && found.length === 0) return sure(usual);
  return doubtful(existing([...named, usualPaymentMethodId, lastPaymentMethodId, ...allIds]));
}
