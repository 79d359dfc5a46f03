import { EXCHANGE } from '@/lib/constants/vocabulary/intents/exchange';
import { THEN_BOUGHT } from '@/lib/constants/vocabulary/intents/patterns';
import type { Intent, ParseContext, ParseResult } from '@/types/parse';
import { doubtful, sure } from '../reading';
import { lazy } from '../text/phrases';
import type { Sentence } from '../text/sentence';
import { budget } from './budget';
import { change } from './change';
import { cuesOf, isPlainPurchase } from './cues';
import { deletion } from './deletion';
import { exchange } from './exchange';
import { handover } from './handover';
import type { IntentReader } from './intent';
import { denial, overheard, unspent } from './none';
import { Outline } from './outline';
import { question } from './question';
import { refund } from './refund';

/** The first that finds evidence wins, so those that write nothing come before those that would. */
const READERS = [denial, question, budget, deletion, change, unspent, exchange, handover, refund, overheard];

const cues = lazy(() => cuesOf(READERS.flatMap((reader) => reader.cues)));

type IntentReading = Partial<ParseResult> & Pick<ParseResult, 'intent'>;

const settled = (value: Intent) => ({ ...sure(value), value });
const between = (value: Intent, ...others: Intent[]) => ({ ...doubtful([value, ...others]), value });

function readWith(reader: IntentReader, outline: Outline): Partial<ParseResult> {
  const { day, date } = outline.when;
  return { day, date, several: [], ...reader.read(outline) };
}

/** "Took out 10,000 yen and bought lunch for 900" is two sentences. */
function readFirstOfTwo(outline: Outline, chosen?: Intent): IntentReading | null {
  const { sums, slots, context } = outline;
  const lead = sums.length > 1 ? outline.find(THEN_BOUGHT, sums[0]) : null;
  const purchase = lead && { start: lead.start + 1, end: slots.length };
  if (!lead || !purchase || !outline.hasThing(purchase) || outline.find(EXCHANGE.fee, lead.start)) return null;
  const first = readIntent(outline.without([{ ...purchase, start: lead.start }]), context, chosen);
  return ['refund', 'exchange', 'handover'].includes(first.intent.value)
    ? { ...first, next: outline.wordsOf(purchase) }
    : null;
}

/** What a sentence is for, with the fields that this decides. `chosen` is the user's word on it. */
export function readIntent(sentence: Sentence, context: ParseContext, chosen?: Intent): IntentReading {
  if (chosen ? chosen === 'expense' : isPlainPurchase(sentence, cues())) return { intent: settled('expense') };
  const outline = new Outline(sentence, context);
  const first = readFirstOfTwo(outline, chosen);
  if (first) return first;
  if (chosen) {
    const readers = READERS.filter(({ intent }) => intent === chosen);
    const reader = readers.find((each) => each.weigh(outline)) ?? readers[readers.length - 1];
    return { ...(reader && readWith(reader, outline)), intent: settled(chosen) };
  }
  for (const reader of READERS) {
    const evidence = reader.weigh(outline);
    if (evidence === 'possible') return { intent: between('expense', reader.intent) };
    if (evidence) {
      const intent =
        evidence === 'sure'
          ? settled(reader.intent)
          : between(reader.intent, ...(reader.rivals?.(context) ?? []), 'expense');
      return { ...readWith(reader, outline), intent };
    }
  }
  return { intent: settled('expense') };
}
