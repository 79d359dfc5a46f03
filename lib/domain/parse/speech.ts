import { weighed } from '@/lib/domain/hold/words';
import type { Intent, ParseContext, ParseResult, Reading } from '@/types/parse';
import type { Transcript } from '@/types/speech';
import { askedFields } from './askedFields';
import { tripCurrencies } from './money/currencyWords';
import { isNumberWord, twinsOf } from './money/twins';
import { parse } from './parse';
import { doubtful, isAsked } from './reading';

/** A rival is close from this share of the best one's weight. */
const CLOSE = 0.25;
/** The least confidence in a word. A teen or a ten needs more, since its twin sounds so alike. */
const SURE_WORD = 0.5;
const SURE_TWIN = 0.7;
/** Below this, a word could have been anything, such as somebody's name. */
const GARBLED = 0.3;
const MOST_OPTIONS = 4;
/** These need no price, item or payment, so any talk is only a sound or two from one of them. */
const COMMANDS: (Intent | null)[] = ['change', 'delete', 'question'];
/** From this share of the first one's weight, a rival that is no such command puts it in doubt. */
const CLOSE_TO_COMMAND = 0.5;

/** What a rival's weight is multiplied by for each question that it raises, and each way in which it is odd. */
const MISFIT = {
  intent: 0.3,
  date: 0.7,
  nothing: 0.02,
  amount: 0.4,
  currency: 0.3,
  payment: 0.5,
  category: 0.07,
  people: 0.7,
  price: 0.6,
  offTrip: 0.4,
};

function fitOf({ ask, currency, isUnusualPrice, intent, query }: ParseResult, context: ParseContext): number {
  if (intent.value === 'none' || query?.about === 'unknown') return MISFIT.nothing;
  const isOffTrip = currency.value !== null && !tripCurrencies(context).includes(currency.value);
  const oddness = (isUnusualPrice ? MISFIT.price : 1) * (isOffTrip ? MISFIT.offTrip : 1);
  return ask.reduce((fit, field) => fit * MISFIT[field], oddness);
}

const keyOf = (value: unknown) => String(Array.isArray(value) ? [...value].sort() : value);

/** Asked for, with the best reading selected and the others as chips. */
function contested<Value>(best: Reading<Value>, others: (Value | null)[]): Reading<Value> {
  const values = [best.value, ...others, ...best.options].filter((value) => value !== null);
  const options = [...new Map(values.map((value) => [keyOf(value), value])).values()];
  return { ...doubtful(options.slice(0, Math.max(MOST_OPTIONS, best.options.length))), value: best.value };
}

function merged<Value>(best: Reading<Value>, rivals: Reading<Value>[]): Reading<Value> {
  const others = rivals.map(({ value }) => value).filter((value) => keyOf(value) !== keyOf(best.value));
  return others.length > 0 ? contested(best, others) : best;
}

/** The sentence without each word that the recogniser was unsure of. If such a word decides a field, they differ. */
const withoutUnsureWords = ({ text, words = [] }: Transcript, context: ParseContext, intent?: Intent): ParseResult[] =>
  words
    .filter((word) => word.confidence < SURE_WORD && !isNumberWord(word.text))
    .map((word) => parse(` ${text} `.replace(` ${word.text.trim()} `, ' '), context, intent))
    .filter(({ amount }) => !isAsked(amount));

const hasUnsureNumber = ({ words = [] }: Transcript) =>
  words.some(({ text, confidence }, index) => {
    // "Thirty" has a twin, and "thirty two" has none.
    const next = words[index + 1]?.text.trim() ?? '';
    const hasTwin = twinsOf(`${text.trim()} ${next}`).length > twinsOf(next).length;
    return isNumberWord(text) && confidence < (hasTwin ? SURE_TWIN : SURE_WORD);
  });

/** Each transcript's reading, weighed by its sound and its fit. A command gains nothing on the first by its fit. */
function rivalsOf(transcripts: Transcript[], context: ParseContext, intent?: Intent) {
  const rivals = weighed(transcripts).map(({ transcript, weight }) => {
    const result = parse(transcript.text, context, intent);
    return { transcript, result, sound: weight, fit: fitOf(result, context) };
  });
  return rivals.map((rival, _, [first = rival]) => {
    const { value } = rival.result.intent;
    const isOtherCommand = COMMANDS.includes(value) && value !== first.result.intent.value;
    return { ...rival, weight: rival.sound * (isOtherCommand ? Math.min(rival.fit, first.fit) : rival.fit) };
  });
}

/** A change or a deletion that may have been talk of something else. */
function mayBeOverheard(best: ParseResult, { words = [] }: Transcript, rivals: ReturnType<typeof rivalsOf>): boolean {
  if (best.intent.value !== 'change' && best.intent.value !== 'delete') return false;
  const aimOf = ({ intent, spoken }: ParseResult) => (intent.value === 'change' ? keyOf(spoken) : intent.value);
  return (
    words.some(({ text, confidence }) => confidence < SURE_WORD && !isNumberWord(text)) ||
    rivals.some(({ result, sound }) => sound >= CLOSE_TO_COMMAND && aimOf(result) !== aimOf(best))
  );
}

/** Reads a recogniser's rival transcripts as one sentence. A field on which close ones disagree is asked for. */
export function parseSpeech(transcripts: Transcript[], context: ParseContext, intent?: Intent): ParseResult {
  const rivals = rivalsOf(transcripts, context, intent);
  const [first] = rivals;
  if (!first || first.result.problem) return first?.result ?? parse('', context);
  const [{ transcript, result: best, weight } = first, ...rest] = [...rivals].sort((a, b) => b.weight - a.weight);
  // The recogniser's own choice is never overruled in silence, unless it made no sense of the money.
  const isFirstClose = !isAsked(first.result.amount) && !isAsked(first.result.currency);
  const contenders = rest
    .filter((rival) => rival.weight >= weight * CLOSE || (rival === first && isFirstClose))
    .map(({ result }) => result)
    .concat(withoutUnsureWords(transcript, context, intent));
  const close = contenders.filter((rival) => rival.intent.value === best.intent.value);
  // Whatever is garbled reads as an expense, so that is another intent only when it is a whole one.
  const meanings = contenders.filter((rival) => rival.intent.value !== 'expense' || rival.ask.length === 0);

  const result: ParseResult = {
    ...best,
    intent: {
      ...merged(
        best.intent,
        meanings.map((rival) => rival.intent),
      ),
      value: best.intent.value,
    },
    date: merged(
      best.date,
      close.map(({ date }) => date),
    ),
    handover: best.handover && {
      from: merged(
        best.handover.from,
        close.flatMap(({ handover }) => handover?.from ?? []),
      ),
      to: merged(
        best.handover.to,
        close.flatMap(({ handover }) => handover?.to ?? []),
      ),
    },
    amount: merged(
      best.amount,
      close.map(({ amount }) => amount),
    ),
    currency: merged(
      best.currency,
      close.map(({ currency }) => currency),
    ),
    // A rival that garbles the payment has no other one to offer.
    payment: merged(
      best.payment,
      close.map(({ payment }) => payment).filter((payment) => !isAsked(payment)),
    ),
    sharedBy: merged(
      best.sharedBy,
      close.map(({ sharedBy }) => sharedBy),
    ),
    payer: merged(
      best.payer,
      close.map(({ payer }) => payer),
    ),
  };
  if (!intent && mayBeOverheard(best, transcript, rivals)) {
    result.intent = { ...contested(result.intent, [...result.intent.options, 'none']), value: best.intent.value };
  }
  if (context.people.length > 0 && transcript.words?.some(({ confidence }) => confidence < GARBLED)) {
    result.sharedBy = contested(result.sharedBy, []);
  }

  const twins = twinsOf(transcript.text).map((text) => parse(text, context, intent));
  const isUnrated = transcripts.length === 1 && transcript.confidence === undefined;
  const isTwinLikelier = isUnrated && best.isUnusualPrice && twins.some((twin) => !twin.isUnusualPrice);
  const hasOtherSides = close.some(({ exchange }) => JSON.stringify(exchange) !== JSON.stringify(best.exchange));
  if (hasUnsureNumber(transcript) || isTwinLikelier || hasOtherSides || best.amountWithPoint) {
    const others = [best.amountWithPoint ?? null, ...twins.map(({ amount }) => amount.value)];
    result.amount = contested(result.amount, [...result.amount.options, ...others]);
  }
  return { ...result, ask: askedFields(result) };
}

/** One word more could make another price of these: "forty" may be "forty five", and "15 euros" may have cents. */
export function mayGrow(heard: ParseResult, context: ParseContext): boolean {
  const sumsOf = ({ amount, exchange }: ParseResult) => JSON.stringify([amount.value, exchange]);
  const sofar = heard.transcript.replace(/[ ,.]+$/, '');
  const grown = ['five', 'fifty cents', 'thousand'].map((word) => parse(`${sofar} ${word}`, context));
  return isNumberWord(sofar.split(' ').at(-1) ?? '') || grown.some((result) => sumsOf(result) !== sumsOf(heard));
}
