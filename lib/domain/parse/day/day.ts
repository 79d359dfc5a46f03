import { CLAUSE_WORDS } from '@/lib/constants/vocabulary/clauses';
import { DAY_WORDS } from '@/lib/constants/vocabulary/days';
import { addDays } from '@/lib/domain/days';
import type { Day } from '@/types/basics';
import type { ExpenseReading } from '@/types/parse';
import { smallAt } from '../money/numerals';
import type { Roster } from '../people/names';
import { doubtful, sure, unique, unknown } from '../reading';
import { clausesOf } from '../text/clauses';
import { afterCorrections } from '../text/corrections';
import type { Sentence } from '../text/sentence';
import { isWithin } from '../text/tokens';
import { ANY_DAY, isPossessive, type DayMention } from './dayWords';
import { dayAt } from './mentions';

export interface DayReading extends Pick<ExpenseReading, 'day' | 'date'> {
  /** The day that a booking is for. */
  bookedFor?: Day;
}

type PastDay = DayMention & { value: number };

const preferring = (days: PastDay[], test: (day: PastDay) => boolean) => (days.some(test) ? days.filter(test) : days);

/** Claims the days on which it may have been paid. The others stay in the item. */
function claimDays(sentence: Sentence, mentions: DayMention[]): PastDay[] {
  return mentions.flatMap(({ start, end, value, doubt }) => {
    if (value === null || sentence.directlyAfter(DAY_WORDS.otherDay, start)) {
      if (!sentence.isInName(start)) sentence.claim({ start, end }, 'detail');
      return [];
    }
    const lead = start - sentence.before(DAY_WORDS.leadIn, start);
    const isHedged = sentence.directlyAfter(DAY_WORDS.hedgeBefore, lead) || sentence.at(DAY_WORDS.hedgeAfter, end) > 0;
    const mention = {
      start: lead,
      end: end + (sentence.isInName(end) ? 0 : sentence.next(DAY_WORDS.partOfDay, end)),
      value,
      doubt: isHedged && value > 0 ? 'vague' : doubt,
    } as const;
    sentence.claim(mention, 'day');
    return [mention];
  });
}

export function readDay(roster: Roster): DayReading {
  const { sentence, context } = roster;
  const { today } = context;
  if (!sentence.mayHave(ANY_DAY)) return { day: today, date: sure(today) };
  const mentions = sentence.scan((index) => dayAt(roster, index));
  const ahead = mentions.find((mention) => mention.ahead !== undefined)?.ahead;
  const bookedFor = ahead === undefined ? undefined : addDays(today, ahead);
  const said = afterCorrections(sentence, claimDays(sentence, mentions));
  if (said.length === 0) return { day: today, date: sure(today), bookedFor };

  const numbers = sentence.scan((index) => smallAt(sentence, index));
  const [price] = numbers.slice(-1);
  const clauses = clausesOf(sentence);
  const priced = clauses.find((clause) => price && isWithin(price.start, clause));
  const asides = clauses.filter(
    (clause) => (clause.verb !== null || clause.opinion) && !sentence.keyword(clause.start) && clause !== priced,
  );
  // "My shoes broke yesterday so I bought sandals" dates only what led to the purchase.
  const isSequel = priced?.opening === 'result' && sentence.at(CLAUSE_WORDS.subject, priced.start + 1) > 0;
  const leadsUp = ({ start, end }: PastDay) =>
    isSequel &&
    start > 0 &&
    end === priced.start &&
    sentence.hasContent({ start: priced.start + 3, end: price?.start ?? 0 });
  const isOwn = (day: PastDay) => !leadsUp(day) && !asides.some((aside) => isWithin(day.start, aside));
  // "Paid today for yesterday's lunch" and "flight on Saturday, booked today" were paid today.
  const isOfPaying = ({ start }: PastDay) =>
    sentence.before(DAY_WORDS.paid, sentence.skipBack(DAY_WORDS.paidObject, start)) > 0;
  const isPlain = ({ end }: PastDay) => !isPossessive(sentence, end - 1);
  const best = [isOwn, isOfPaying, isPlain].reduce(preferring, said);
  const days = unique(best.map(({ value }) => (value === 0 ? today : addDays(today, -value))));
  const [day = today] = days;
  if (best.some(({ doubt }) => doubt === 'vague')) return { day, date: unknown(), bookedFor };
  if (best.some((each) => each.doubt === 'rival' || (each.value > 0 && !isOwn(each))))
    return { day: today, date: doubtful([today, ...days]), bookedFor };
  return { day, date: days.length > 1 ? doubtful(days) : sure(day), bookedFor };
}
