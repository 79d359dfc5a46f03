import { AND, SUMS } from '@/lib/constants/vocabulary/numbers';
import { PAYMENT_GRAMMAR as GRAMMAR } from '@/lib/constants/vocabulary/payments';
import type { Id } from '@/types/basics';
import type { ParseContext, Reading } from '@/types/parse';
import { smallAt } from './money/numerals';
import { isPlaceOrParty, type PaymentMention } from './paymentWords';
import { doubtful, sure, unique } from './reading';
import { negationBefore, afterCorrections } from './text/corrections';
import type { Sentence } from './text/sentence';
import type { Span } from './text/tokens';

/** A `likely` payment is the item after all when the sentence has a plain one. */
type Sense = 'plain' | 'likely' | 'item';

function senseAfterPrice(sentence: Sentence, { start, end }: Span): Sense {
  const isMostlyItem = sentence.at(GRAMMAR.mostlyItems, start) > 0;
  if (sentence.runsOn(start) && sentence.isContent(start - 1)) {
    const endsANewThing =
      isMostlyItem || (sentence.before(GRAMMAR.indefinite, start - 1) > 0 && !sentence.before(SUMS.each, start));
    return endsANewThing && !sentence.keyword(start - 1) ? 'item' : 'likely';
  }
  const isFirstThing = !sentence.hasContent({ start: 0, end: start });
  const leadsOn = sentence.continuesAt(end) || sentence.next(GRAMMAR.route, end) > 0;
  if (isFirstThing && leadsOn && isMostlyItem) return 'item';
  return isFirstThing || leadsOn ? 'likely' : 'plain';
}

function senseBeforePrice(sentence: Sentence, { start, end }: Span, hasPrice: boolean): Sense {
  const isMostlyItem = sentence.at(GRAMMAR.mostlyItems, start) > 0;
  if (!sentence.hasContent({ start: 0, end: start })) {
    return isMostlyItem || sentence.at(GRAMMAR.opensAsItem, start) || sentence.next(GRAMMAR.objectOf, end)
      ? 'item'
      : 'likely';
  }
  if (!sentence.runsOn(start)) return 'likely';
  if (!sentence.isContent(start - 1)) return isMostlyItem ? 'item' : 'likely';
  // The map lists the known things that a card or a transfer can be, so "lunch card" is none.
  const followsKnownThing = sentence.keyword(start - 1) !== undefined;
  if (isMostlyItem) return followsKnownThing && !hasPrice ? 'likely' : 'item';
  return followsKnownThing || !hasPrice ? 'likely' : 'item';
}

/** Before the price, it describes what follows: "Johnny Cash museum" and "card sleeves", but not "cash lunch". */
function describesAThing(sentence: Sentence, { start, end }: Span, price: Span | undefined): boolean {
  if (!price || end > price.start || !sentence.continuesAt(end) || smallAt(sentence, end)) return false;
  if (sentence.before(GRAMMAR.leadIn, sentence.skipBack(GRAMMAR.owner, start))) return false;
  return (sentence.runsOn(start) && sentence.isUnknown(start - 1)) || sentence.keyword(end)?.value.strength !== 'head';
}

/** "Card" is the payment in "lunch 15 card" and the item in "Navigo card 15". */
function senseOf(sentence: Sentence, mention: PaymentMention, price: Span | undefined): Sense {
  const { start, end } = mention;
  if (describesAThing(sentence, mention, price)) return 'item';
  if (mention.isOrdinary && price && end <= price.start) return 'likely';
  if (end - start > 1 || !sentence.at(GRAMMAR.alsoItems, start)) return 'plain';
  const phrase = sentence.skipBack(GRAMMAR.owner, start);
  if (sentence.runsOn(start) && sentence.before(GRAMMAR.objectOf, phrase)) return 'item';
  if (sentence.at(GRAMMAR.indefinite, phrase) && sentence.before(AND, phrase)) return 'item';
  if (sentence.before(GRAMMAR.spentOn, phrase)) {
    // "Spent 50 on a visa" against "hotel on the Visa".
    if (sentence.at(GRAMMAR.indefinite, phrase) && sentence.keyword(start)) return 'item';
    return sentence.hasContent({ start: 0, end: sentence.length }) ? 'plain' : 'likely';
  }
  if (sentence.before(GRAMMAR.leadIn, phrase) || (sentence.at(GRAMMAR.sumOf, end) && price?.start === end + 1))
    return 'plain';
  return price && start >= price.end
    ? senseAfterPrice(sentence, mention)
    : senseBeforePrice(sentence, mention, !!price);
}

/** The mentions that are payments. The others are given back to the item. */
function paymentsAmong(sentence: Sentence, found: PaymentMention[], price: Span | undefined): PaymentMention[] {
  if (found.length === 1 && found[0] && senseOf(sentence, found[0], price) !== 'item')
    return afterCorrections(sentence, found);
  const senses = new Map(found.map((mention) => [mention, senseOf(sentence, mention, price)]));
  const candidates = afterCorrections(
    sentence,
    found.filter((mention) => senses.get(mention) !== 'item'),
  );
  const hasPlain = candidates.some((mention) => senses.get(mention) === 'plain');
  const itemCameFirst = price !== undefined && sentence.hasContent({ start: 0, end: price.start });
  const payments = candidates.filter((mention, index) => {
    if (senses.get(mention) === 'plain' || (itemCameFirst && mention.start >= price.end)) return true;
    return !hasPlain && index === candidates.length - 1;
  });
  for (const mention of found) {
    const isItem = senses.get(mention) === 'item' || (candidates.includes(mention) && !payments.includes(mention));
    if (isItem) sentence.claim(mention, undefined);
  }
  return payments;
}

/** Claims the words that rule a method out: "they didn't take card", "forgot my card", "card was declined". */
function isRefused(sentence: Sentence, { start, end }: Span): boolean {
  const phrase = sentence.skipBack(GRAMMAR.owner, start);
  const refusal = sentence.runsOn(phrase) && sentence.isFree(phrase - 1) ? sentence.before(GRAMMAR.refusal, phrase) : 0;
  const failure = sentence.next(GRAMMAR.failure, end);
  const negation = negationBefore(sentence, start);
  if (!refusal && !failure && negation === null) return false;
  sentence.claim({ start: negation ?? phrase - refusal, end: end + failure }, 'payment');
  return true;
}

export function readPayment(
  sentence: Sentence,
  found: PaymentMention[],
  price: Span | undefined,
  context: ParseContext,
): Reading<Id> {
  const { paymentMethods, usualPaymentMethodId, lastPaymentMethodId } = context;
  const allIds = paymentMethods.map(({ id }) => id);

  const claimed = found.filter((mention) => !isPlaceOrParty(sentence, mention));
  const payments = paymentsAmong(sentence, claimed, price).filter((mention) => !isRefused(sentence, mention));
  const named = unique(payments.reduce<Id[]>((ids, { methodIds }) => ids.concat(methodIds), []));
  const only = named.length === 1 && payments.some(({ source }) => source !== 'guess') ? named[0] : undefined;
  if (only && allIds.includes(only)) return sure(only);
  // A payment word that may belong to the item is a doubt, which the usual method must not hide.
  const isInDoubt = claimed.length > 0 || found.some(({ start }) => start >= (price?.end ?? Infinity));
  if (!isInDoubt && usualPaymentMethodId && allIds.includes(usualPaymentMethodId)) return sure(usualPaymentMethodId);
  const likeliest = [...named, usualPaymentMethodId, lastPaymentMethodId, ...allIds];
  return doubtful(likeliest.filter((id): id is Id => id !== null && allIds.includes(id)));
}
