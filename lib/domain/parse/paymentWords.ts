import { CASH_METHOD_ID, SEEDED_PAYMENT_METHODS } from '@/lib/constants/seeds';
import { OTHER_PAYMENT_WORDS, PAYMENT_GRAMMAR as GRAMMAR, PAYMENT_WORDS } from '@/lib/constants/vocabulary/payments';
import type { Id } from '@/types/basics';
import type { ParseContext } from '@/types/parse';
import { currencyWordAt } from './money/currencyWords';
import { unique } from './reading';
import { lazy, PhraseTable, rebuiltOnChange } from './text/phrases';
import type { Sentence } from './text/sentence';
import type { Span } from './text/tokens';

export interface PaymentMention extends Span {
  methodIds: Id[];
  /** The user's own word, an everyday one, or a service that may be any method. */
  source: 'own' | 'everyday' | 'guess';
  /** Only the user's list makes it a payment, so it can have its ordinary meaning too: "church", "team". */
  isOrdinary?: boolean;
}

const everydayTable = lazy(() => {
  const table = new PhraseTable<Omit<PaymentMention, keyof Span>>();
  for (const [id, words] of Object.entries(OTHER_PAYMENT_WORDS)) table.add(words, { methodIds: [id], source: 'guess' });
  for (const [id, words] of Object.entries(PAYMENT_WORDS)) table.add(words, { methodIds: [id], source: 'everyday' });
  // So that "card" is still heard as a payment, and asked about, after the method is deleted.
  for (const { id, name, aliases } of SEEDED_PAYMENT_METHODS) {
    table.add([name, ...aliases].join(), { methodIds: [id], source: 'everyday' });
  }
  return table;
});

const ownTable = rebuiltOnChange(
  (methods: ParseContext['paymentMethods']) =>
    methods.map(({ id, name, aliases }) => `${id}${name},${aliases}`).join('\n'),
  (methods) => {
    const table = new PhraseTable<Id[]>();
    for (const { id, name, aliases } of methods) {
      for (const phrase of [name, ...aliases]) table.update(phrase, (known = []) => unique([...known, id]));
    }
    return table;
  },
);

function mentionAt(sentence: Sentence, start: number, own: PhraseTable<Id[]>): PaymentMention | null {
  const named = sentence.match(own, start);
  const everyday = sentence.match(everydayTable(), start);
  const asEveryday = everyday && {
    start,
    end: everyday.end,
    methodIds: everyday.value.methodIds,
    source: everyday.value.source,
  };
  if (!named) return asEveryday;
  const end = Math.max(named.end, everyday?.end ?? 0);
  const asOwn: PaymentMention = { start, end, methodIds: named.value, source: 'own' };
  if (!everyday) return asOwn;
  // "Cash app" is not Cash, but "Visa card" is the user's Visa method, if there is one.
  const isSeeded = named.value.every((id) => SEEDED_PAYMENT_METHODS.some((method) => method.id === id));
  const agrees = everyday.value.source === 'everyday' && everyday.value.methodIds[0] === named.value[0];
  return isSeeded && (agrees || everyday.end > named.end) ? asEveryday : asOwn;
}

function isInsideAThing(sentence: Sentence, { start, end }: Span): boolean {
  return [sentence.keyword(start), sentence.keyword(end - 1)].some(
    (thing) => thing && (thing.start < start || thing.end > end),
  );
}

/** "Visa debit", "tapped my card" and "Revolut card" each name one method. */
function joined(sentence: Sentence, first: PaymentMention, second: PaymentMention): PaymentMention | null {
  if (
    sentence.skip(GRAMMAR.owner, first.end) !== second.start ||
    !sentence.runsOn(second.start) ||
    second.source !== 'everyday'
  )
    return null;
  if (first.source !== 'everyday' && second.methodIds.includes(CASH_METHOD_ID)) return null;
  if (first.source === 'guess') return { ...second, start: first.start };
  return first.source === 'own' || first.methodIds[0] === second.methodIds[0] ? { ...first, end: second.end } : null;
}

/** Where "the church credit card" starts. In "for the team card" the team is not the card's. */
function startOf(sentence: Sentence, { start, methodIds }: PaymentMention): number {
  if (!sentence.runsOn(start) || methodIds.includes(CASH_METHOD_ID)) return start;
  const kind = sentence.skipBack(GRAMMAR.cardKind, start);
  const followsPrice = sentence.tokens[kind - 1]?.kind === 'figure' || currencyWordAt(sentence, kind - 1) !== null;
  const isLedIn = sentence.before(GRAMMAR.cardLeadIn, sentence.skipBack(GRAMMAR.owner, kind)) > 0;
  return followsPrice || isLedIn || (kind > 0 && !sentence.runsOn(kind)) ? kind : start;
}

function hasEverydayWord(sentence: Sentence, { start, end }: Span): boolean {
  for (let index = start; index < end; index++) if (sentence.match(everydayTable(), index)) return true;
  return false;
}

/** Where or whom the money was for, and not how it was paid: "taxi to church", "lunch for the team". */
export function isPlaceOrParty(sentence: Sentence, { start, isOrdinary }: PaymentMention): boolean {
  const phrase = sentence.skipBack(GRAMMAR.owner, start);
  return (
    !!isOrdinary && sentence.directlyAfter(GRAMMAR.placeOrParty, phrase) && !sentence.before(GRAMMAR.account, phrase)
  );
}

/** Claims every word that may be a payment. Which of them are is settled once the price is known. */
export function findPayments(sentence: Sentence, context: ParseContext): PaymentMention[] {
  const own = ownTable(context.paymentMethods);
  const mentions: PaymentMention[] = [];
  for (const mention of sentence.scan((index) => mentionAt(sentence, index, own))) {
    if (isInsideAThing(sentence, mention)) continue;
    const last = mentions[mentions.length - 1];
    const both = last && joined(sentence, last, mention);
    if (both) mentions.pop();
    mentions.push(both ?? mention);
  }
  for (const mention of mentions) {
    mention.isOrdinary = mention.source === 'own' && !hasEverydayWord(sentence, mention);
    if (isPlaceOrParty(sentence, mention)) continue;
    mention.start = startOf(sentence, mention);
    mention.end += sentence.next(GRAMMAR.trailer, mention.end);
    sentence.claim(mention, 'payment');
  }
  return mentions;
}
