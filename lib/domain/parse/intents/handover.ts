import { HANDOVER } from '@/lib/constants/vocabulary/intents/handover';
import { UNREAL } from '@/lib/constants/vocabulary/intents/patterns';
import type { Id } from '@/types/basics';
import type { Reading } from '@/types/parse';
import { FUND } from '@/types/people';
import { doubted, doubtful, sure, unique, unknown } from '../reading';
import { isMember, readEnds, type Ends } from './handoverEnds';
import type { Evidence, IntentReader } from './intent';
import type { Outline } from './outline';

const ANY_PARTY = [
  "NAME, NAME's, FUND, EVERYONE, me, us, team",
  HANDOVER.lending,
  HANDOVER.back,
  HANDOVER.toFund,
  HANDOVER.paidIn,
  HANDOVER.gift,
  HANDOVER.donor,
].join(', ');

/** What it was for, or who made a gift. */
function noteOf(outline: Outline, isGift: boolean): string {
  const end = outline.slots.length;
  const lead = outline.find(isGift ? 'from' : HANDOVER.purpose);
  const verb = isGift && outline.find(HANDOVER.giving);
  const places = lead
    ? {
        start: isGift ? lead.end : lead.start,
        end: outline.find('SUM, DAY, for FUND, to FUND', lead.end)?.start ?? end,
      }
    : verb && { start: 0, end: verb.start };
  const words = places ? outline.wordsOf(places) : '';
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function isMoneyHandedOver(outline: Outline, { from, to }: Ends): boolean {
  if (isMember(from) && isMember(to)) return from?.kind !== to?.kind || from?.kind === 'people';
  if (to?.kind === 'fund') return from?.kind !== 'team';
  if (outline.says(HANDOVER.lending) && !outline.says(HANDOVER.returned)) return true;
  const isRepaid = outline.says(HANDOVER.back);
  if (from?.kind === 'stranger' || to?.kind === 'stranger') {
    return isRepaid || outline.says(HANDOVER.lending) || (to?.kind === 'me' && outline.says(HANDOVER.toMe));
  }
  return isRepaid && to?.kind === 'me' && outline.context.people.length > 0 && !outline.hasThing();
}

/** "The police gave us a 200 quetzal fine" is no gift. */
function weighGift(outline: Outline, { hasLeftover }: Ends): Evidence {
  if (outline.says(HANDOVER.giftReceived) || outline.says('FUND')) return 'sure';
  const after = outline.slots[(outline.sums[0] ?? -2) + 1];
  if (hasLeftover || (after && outline.sentence.continuesAt(after.start))) return 'possible';
  return outline.says(HANDOVER.mayBeGift) ? 'likely' : 'sure';
}

function weighEnds(outline: Outline, ends: Ends): Evidence {
  const { from, to, isPurchase, hasLeftover } = ends;
  const isFromNobody = !isMember(from) && outline.context.people.length > 0 && !outline.hasThing();
  if (isFromNobody && outline.says(HANDOVER.gaveBack)) return 'likely';
  if (isPurchase || !isMoneyHandedOver(outline, ends)) return null;
  if (from?.kind === 'outside') return weighGift(outline, ends);
  // "Took 200 from the fund for cement" may be what the cement cost.
  const isTaken = from?.kind === 'fund' && to?.kind === 'me' && !outline.findAny([HANDOVER.lending, HANDOVER.back]);
  if (isTaken && outline.hasThing()) return 'possible';
  return hasLeftover ? 'likely' : 'sure';
}

function readGivers(outline: Outline, { from, to }: Ends): Reading<Id[]> {
  if (!from?.ids.length) return unknown();
  const { hasFund, iPaidMeans } = outline.context;
  const givers = from.ids.filter((id) => from.ids.length === 1 || !to?.ids.includes(id));
  const isOneName = from.end - from.start === 1 && outline.is(from.start, "NAME, NAME's");
  if (from.isUnsure) return isOneName ? unknown(givers.map((id) => [id])) : doubtful([givers]);
  // A treasurer's "I" is often the fund.
  const mayBeFund =
    from.kind === 'me' && to?.kind !== 'fund' && hasFund && (iPaidMeans === 'fund' || outline.says(HANDOVER.toFund));
  return mayBeFund && !outline.says(HANDOVER.ownMoney) ? doubtful([[FUND], givers]) : sure(givers);
}

function readTaker(outline: Outline, { from, to }: Ends): Reading<Id> {
  const [takers, givers] = [to?.ids ?? [], from?.ids ?? []];
  const [taker] = takers;
  if (!taker || takers.length > 1) return unknown(takers);
  // "Took 50 from the fund and gave it to Ana" names one more than the two ends.
  const others = outline.slots
    .slice(0, outline.find(HANDOVER.purpose, outline.sums[0])?.start)
    .flatMap(({ ids = [], word }) => (word === "NAME's" ? [] : ids))
    .filter((id) => id !== taker && !givers.includes(id));
  return to?.isUnsure || others.length > 0 || givers.join() === taker ? doubtful([taker, ...others]) : sure(taker);
}

/** Money that changes hands within the team, or comes to its fund. */
export const handover: IntentReader = {
  intent: 'handover',
  cues: [HANDOVER.giving, HANDOVER.taking, HANDOVER.toFund, HANDOVER.giftReceived],
  weigh(outline) {
    const evidence = outline.says(ANY_PARTY) ? weighEnds(outline, readEnds(outline)) : null;
    return evidence === 'sure' && (outline.says(UNREAL) || outline.context.people.length === 0) ? 'likely' : evidence;
  },
  rivals: () => ['refund'],
  read(outline) {
    const { today, homeCurrency: home } = outline.context;
    const ends = readEnds(outline);
    const isEitherWay = outline.says(HANDOVER.eitherWay);
    const either = unique([ends.to, ends.from].flatMap((end) => end?.ids ?? []));
    const from = isEitherWay ? unknown(either.map((id) => [id])) : readGivers(outline, ends);
    const { amount, currency } = outline.money();
    // "Ana and Ben gave me 40" may be 40 each.
    const mayBeTotal = (from.value?.length ?? 0) > 1 && !ends.from?.isUnsure && !outline.says(HANDOVER.each);
    // Dues and gifts are mostly in home money, whatever was last spent.
    const isUnspoken = amount.value === null || outline.sums.some((place) => !outline.slots[place]?.price?.currency);
    const mayBeHome =
      isUnspoken && currency.value !== home && (ends.from?.kind === 'outside' || outline.says(HANDOVER.toFund));
    return {
      amount: mayBeTotal ? doubted(amount) : amount,
      currency: mayBeHome ? doubtful([home, ...currency.options]) : currency,
      // "For last night" is what it was for.
      ...(outline.says(HANDOVER.forDay) && { date: doubtful([today, ...outline.when.date.options]) }),
      note: noteOf(outline, ends.from?.kind === 'outside'),
      handover: { from, to: isEitherWay ? unknown(either) : readTaker(outline, ends) },
    };
  },
};
