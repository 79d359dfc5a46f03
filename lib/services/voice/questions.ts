import { budgetLines, tripBudget } from '@/lib/domain/budgets/budget';
import { purseName } from '@/lib/domain/cash/wording';
import { formatDay, formatDayFrom, formatDayRange } from '@/lib/domain/days';
import { convertAt, inRealUnits, sumOf } from '@/lib/domain/money/decimal';
import { formatAmounts, formatMoney, formatUnconverted, formatWholeTotal } from '@/lib/domain/money/format';
import { isAsked } from '@/lib/domain/parse/reading';
import { dayRate } from '@/lib/domain/rates/dayRate';
import { describeBalance, describePayment, negated, peopleOf, sizeOf } from '@/lib/domain/settlement/wording';
import { countOf, joinDetails } from '@/lib/domain/text';
import { estimateRate } from '@/lib/services/rates/pricing';
import { searchExpenses } from '@/lib/services/search/searchService';
import { tripCash } from '@/lib/storage/queries/cash';
import { leftToday } from '@/lib/storage/queries/days';
import { cachedTables } from '@/lib/storage/queries/ratesCache';
import { tripSettlement } from '@/lib/storage/queries/settlement';
import { totalsByCategory } from '@/lib/storage/queries/totals';
import { totalWithin } from '@/lib/storage/queries/voice';
import type { Reader } from '@/lib/storage/reader';
import type { CurrencyCode, Decimal } from '@/types/basics';
import type { Destination, Reply } from '@/types/entry';
import type { ParseResult, Query } from '@/types/parse';
import { FUND } from '@/types/people';
import type { Settlement } from '@/types/settlement';
import type { TripContext } from './context';
import type { Parts } from './parts';

type About<Subject> = Query & { about: Subject };

const MOST_LISTED = 4;

const answer = (title: string, details: Parameters<typeof joinDetails>[0], opens?: Destination): Reply => ({
  kind: 'answer',
  title,
  detail: joinDetails(details),
  opens,
});

const UNKNOWN: Reply = {
  kind: 'nothing',
  title: 'No answer to that',
  detail:
    'You can ask what was spent, what is left, who owes what, how much cash there is, or what a sum is worth, or find an expense.',
  opens: { screen: 'Examples' },
};

/** A line each. */
const firstOf = (lines: string[]) =>
  [
    ...lines.slice(0, MOST_LISTED),
    ...(lines.length > MOST_LISTED ? [`and ${lines.length - MOST_LISTED} more`] : []),
  ].join('\n');

const leftOrOver = (amount: Decimal, home: CurrencyCode) =>
  `${formatMoney(sizeOf(amount), home)} ${amount.startsWith('-') ? 'over' : 'left'}`;

async function spent(
  ledger: Reader,
  { categoryId, days }: About<'spent' | 'left'>,
  { trip, categories, today }: TripContext,
) {
  const total = await totalWithin(ledger, trip.id, categoryId, days);
  const name = categories.find(({ id }) => id === categoryId)?.name;
  const when = !days
    ? 'Whole trip'
    : days.from === days.to
      ? formatDayFrom(days.from, today)
      : formatDayRange(days.from, days.to);
  const figure = `${formatMoney(total.converted, trip.homeCurrency)} spent${name ? ` on ${name}` : ''}`;
  const opens: Destination = categoryId
    ? { screen: 'Expenses', filter: { by: 'category', categoryId } }
    : { screen: 'Budget' };
  return answer(
    figure,
    [when, countOf(total.count, 'entry', 'entries'), formatUnconverted(total, trip.homeCurrency)],
    opens,
  );
}

async function left(
  ledger: Reader,
  { categoryId, days }: About<'spent' | 'left'>,
  { trip, categories, today }: TripContext,
) {
  const { id, homeCurrency: home } = trip;
  const opens = { screen: 'Budget' } as const;
  const daily = categoryId === null ? await leftToday(ledger, trip, today) : null;
  if (daily && days?.from === today) {
    const details = [
      daily.local && formatAmounts([daily.local], home),
      `Allowance ${formatMoney(daily.allowance, home)}`,
    ];
    return answer(`${leftOrOver(daily.left, home)} today`, [...details, formatUnconverted(daily.counted, home)], opens);
  }
  const budgets = await ledger.list('budgets', id);
  const lines = budgetLines(categories, budgets, await totalsByCategory(ledger, id), home);
  const line = lines.find(({ category }) => category.id === categoryId);
  const budget = line ? line.status?.budget : tripBudget(categories, budgets, home);
  const total = await totalWithin(ledger, id, categoryId, null);
  const scope = line ? line.category.name : 'the trip';
  const used = `${formatMoney(total.converted, home)} spent`;
  if (!budget) return answer(`No budget for ${scope}`, [used, formatUnconverted(total, home)], opens);
  const over = line
    ? []
    : lines.filter(({ status }) => status?.isOver).map(({ category }) => `${category.name} is over`);
  const details = [
    `${used} of ${formatMoney(budget, home)}`,
    daily && `${leftOrOver(daily.left, home)} today`,
    firstOf(over),
  ];
  return answer(
    `${leftOrOver(sumOf([budget, negated(total.converted)]), home)} for ${scope}`,
    [...details, formatUnconverted(total, home)],
    opens,
  );
}

function balance(settlement: Settlement, { personId }: About<'balance'>): Reply {
  const { accounts, plan, hasBalances, unsettled, homeCurrency: home } = settlement;
  const leftOut = unsettled.expenses.count + unsettled.handovers.length;
  const caveat = leftOut > 0 && `${countOf(leftOut, 'entry', 'entries')} not counted yet`;
  const account = accounts.find(({ person }) => person.id === personId);
  if (account) {
    const { person, share } = account;
    const figure = hasBalances ? describeBalance(account.balance, home) : 'No payer is recorded';
    return answer(`${person.name} · ${figure}`, [`Share ${formatMoney(share, home)}`, caveat], {
      screen: 'Statement',
      personId: person.id,
    });
  }
  if (!hasBalances) return answer('Nothing to settle yet', ['Add people, and say who paid.'], { screen: 'People' });
  const open = plan.filter(({ handoverId }) => handoverId === null);
  const lines = open.map((line) => `${describePayment(line, peopleOf(settlement))} ${formatMoney(line.amount, home)}`);
  return answer(
    open.length > 0 ? `${countOf(open.length, 'payment')} to settle up` : 'Nothing is owed',
    [firstOf(lines), caveat],
    { screen: 'Plan' },
  );
}

function fund({ fund: account, homeCurrency: home }: Settlement): Reply {
  if (!account)
    return answer('This trip has no fund', ['Say who put money into it to start one.'], { screen: 'Handovers' });
  const held = account.byCurrency.map(({ left: amount, currency }) => ({ amount, currency }));
  const isForeign = held.some(({ currency }) => currency !== home);
  const details = [
    isForeign && formatAmounts(held, home),
    `In ${formatMoney(account.moneyIn, home)}`,
    `Out ${formatMoney(account.moneyOut, home)}`,
  ];
  const caveat = account.unconvertedCount > 0 && `+${account.unconvertedCount} unconverted`;
  return answer(`${formatMoney(account.left, home)} in the fund`, [...details, caveat], { screen: 'Handovers' });
}

function dues({ accounts, settlesBy, homeCurrency: home }: Settlement): Reply {
  if (settlesBy !== 'dues')
    return answer('No dues are set', ['Open it to see who has put money in.'], { screen: 'Handovers' });
  const unpaid = accounts.filter(({ duesUnpaid }) => duesUnpaid !== '0');
  const lines = unpaid.map(({ person, duesUnpaid }) => `${person.name} ${formatMoney(duesUnpaid, home)}`);
  return answer(
    unpaid.length > 0 ? `${countOf(unpaid.length, 'person owes', 'people owe')} dues` : 'All dues are paid',
    [firstOf(lines)],
    { screen: 'People' },
  );
}

async function cash(ledger: Reader, { trip }: TripContext): Promise<Reply> {
  const { holdings, people } = await tripCash(ledger, trip);
  const owners = [...new Set([trip.mePersonId, FUND, ...holdings.map(({ ownerId }) => ownerId)])];
  const [first, ...others] = owners.flatMap((owner) => {
    const held = holdings
      .filter(({ ownerId }) => ownerId === owner)
      .map(({ left: amount, currency }) => ({ amount, currency }));
    return held.length > 0
      ? `${purseName(owner, people, trip.mePersonId)}: ${formatAmounts(held, trip.homeCurrency)}`
      : [];
  });
  const details = first
    ? ['What should be left', firstOf(others)]
    : ['Say what you withdrew or changed, and it is counted from there.'];
  return answer(first ?? 'No cash recorded', details, { screen: 'Cash' });
}

async function conversion(
  { repository, rates }: Parts,
  heard: ParseResult,
  into: CurrencyCode,
  { today, homeCurrency: home }: TripContext,
) {
  const [amount, currency] = [heard.amount.value, heard.currency.value];
  if (!amount || !currency) return UNKNOWN;
  const todays = () =>
    repository.read(async (ledger) =>
      dayRate((await cachedTables(ledger, [today], [currency, into])).get(today)?.quotes, currency, into),
    );
  const exact = (await todays()) ?? (await rates.fetchDay(today).then(todays));
  const rate = exact ?? (await repository.read((ledger) => estimateRate(ledger, currency, into, today)));
  const said = isAsked(heard.currency) ? `${amount} ${currency}` : formatMoney(amount, currency, home);
  if (!rate) return answer(`No rate for ${said}`, [`There is none from ${currency} to ${into} on this device.`]);
  const worth = formatMoney(inRealUnits(convertAt(amount, rate.rate, into), into), into, home);
  return answer(`${said} ${exact ? '=' : '≈'} ${worth}`, [`At the rate of ${formatDay(rate.date)}`]);
}

async function search({ repository }: Parts, text: string, { trip }: TripContext): Promise<Reply> {
  // "Taxis" is to find each taxi.
  const query = text.replace(/(\p{L}{3})(e(?<=[hsx]e))?s\b/gu, '$1');
  const [found] = (await searchExpenses(repository, query, trip.id)).totals;
  const opens = { screen: 'Search', query } as const;
  if (!found) return answer(`Nothing found for “${text}”`, ['Whole trip'], opens);
  return answer(
    `${formatWholeTotal(found.total, found.home)} for “${text}”`,
    ['Whole trip', countOf(found.total.count, 'entry', 'entries')],
    opens,
  );
}

/** Gives the figure asked for, and says exactly what it is a figure of. It writes nothing to the ledger. */
export async function answerQuestion(parts: Parts, heard: ParseResult, context: TripContext): Promise<Reply> {
  const { query = { about: 'unknown' } } = heard;
  const { read } = parts.repository;
  const settlement = () => read((ledger) => tripSettlement(ledger, context.trip.id));
  switch (query.about) {
    case 'spent':
      return read((ledger) => spent(ledger, query, context));
    case 'left':
      return read((ledger) => left(ledger, query, context));
    case 'cash':
      return read((ledger) => cash(ledger, context));
    case 'balance':
      return balance(await settlement(), query);
    case 'fund':
      return fund(await settlement());
    case 'dues':
      return dues(await settlement());
    case 'conversion':
      return conversion(parts, heard, query.into, context);
    case 'search':
      return search(parts, query.text, context);
    default:
      return UNKNOWN;
  }
}
