import { isCashMethod } from '@/lib/domain/cash/methods';
import { describeExchange } from '@/lib/domain/cash/wording';
import { formatDay, formatDayRange, timeOf } from '@/lib/domain/days';
import { formatConverted, formatMoney, formatNumber } from '@/lib/domain/money/format';
import { formatFee } from '@/lib/domain/rates/cardFee';
import { formatRate } from '@/lib/domain/rates/formatRate';
import type { CurrencyCode, Id, Money } from '@/types/basics';
import type { Expense, Photo, Place } from '@/types/expense';
import type { Category, ListEntry, PaymentMethod } from '@/types/lists';
import type { Handover, Person, Sharing } from '@/types/people';
import type { Exchange, Priced } from '@/types/rates';
import type { Budget, Trip } from '@/types/trip';

/** What it takes to put a record into words. */
export interface Wording {
  /** Of a person, an entry of the lists, or an expense. */
  nameOf(id: Id): string;
  home: CurrencyCode;
}

export interface Portrait {
  title: string;
  /** Tells it from others with its title. */
  summary?: string;
  /** All that the user would notice changing, by label. Empty when it has none. */
  aspects: Record<string, string>;
}

interface Portrayed {
  categories: Category;
  paymentMethods: PaymentMethod;
  trips: Trip;
  people: Person;
  budgets: Budget;
  exchanges: Exchange;
  handovers: Handover;
  expenses: Expense;
  photos: Photo;
}

const money = (sum: Money | null | undefined, { home }: Wording) =>
  sum ? formatMoney(sum.amount, sum.currency, home) : '';

const dayRate = (rated: Exchange['gaveRate'], currency: CurrencyCode) =>
  rated ? formatRate(rated.rate, currency, rated.home) : '';

const named = (id: Id | null, { nameOf }: Wording) => (id === null ? '' : nameOf(id));

const position = ({ lat, lng }: Omit<Place, 'placeName'>) =>
  lat === null || lng === null ? '' : `${lat.toFixed(4)}, ${lng.toFixed(4)}`;

const priced = (entry: Priced, words: Wording) => ({
  Amount: money(entry, words),
  Converted: entry.rateStatus === 'same' ? '' : (formatConverted(entry) ?? ''),
  Date: `${formatDay(entry.day)} ${timeOf(entry)}`,
});

const sharers = ({ shares, splitMode }: Sharing, { nameOf }: Wording) =>
  Object.entries(shares)
    .map(([id, weight]) => (splitMode === 'equal' ? nameOf(id) : `${nameOf(id)} (${formatNumber(weight)})`))
    .sort()
    .join(', ');

function listed({ name, removedAs, heirId }: ListEntry, words: Wording) {
  const deleted = heirId ? `replaced by ${words.nameOf(heirId)}` : 'deleted';
  return { Name: name, Status: removedAs === 'deleted' ? deleted : 'in use' };
}

const PORTRAITS: { [K in keyof Portrayed]: (record: Portrayed[K], words: Wording) => Portrait } = {
  categories: (category, words) => ({
    title: `Category “${category.name}”`,
    aspects: { ...listed(category, words), Icon: category.icon.replace('-outline', '') },
  }),
  paymentMethods: (method, words) => ({
    title: `Payment method “${method.name}”`,
    aspects: {
      ...listed(method, words),
      Aliases: method.aliases.join(', '),
      'Counts as cash': isCashMethod(method) ? 'yes' : 'no',
      'Fee abroad': method.foreignFee ? formatFee(method.foreignFee) : '',
    },
  }),
  trips: (trip, words) => ({
    title: `Trip “${trip.name}”`,
    aspects: {
      Name: trip.name,
      Dates: formatDayRange(trip.startDate, trip.endDate),
      'Home currency, for every total': trip.homeCurrency,
      Me: named(trip.mePersonId, words),
      'Usual payer': named(trip.usualPayerId, words),
      'Usual payment': named(trip.usualPaymentMethodId, words),
      'Share with everyone': trip.shareWithEveryone ? 'on' : 'off',
      'Settles by': trip.settlesBy,
      Dues: money(trip.dues, words),
      'Name of the fund': trip.fundName,
      Organisation: trip.organisation,
      Remarks: trip.remarks,
    },
  }),
  people: ({ name, joinedOn, leftOn, isRemoved, dues }, words) => ({
    title: name,
    summary: 'A person, with their part in every expense',
    aspects: {
      Name: name,
      Joined: joinedOn ? formatDay(joinedOn) : '',
      Left: leftOn ? formatDay(leftOn) : '',
      Status: isRemoved ? 'removed' : 'on the trip',
      'Own dues': money(dues, words),
    },
  }),
  budgets: ({ categoryId, amount, currency, homeRate }, words) => {
    const budget = amount === null ? '' : money({ amount, currency }, words);
    return {
      title: `Budget for ${named(categoryId, words) || 'the whole trip'}`,
      summary: budget,
      aspects: { Amount: budget, Converted: dayRate(homeRate, currency) },
    };
  },
  exchanges: (exchange, words) => {
    const Gave = money({ amount: exchange.gaveAmount, currency: exchange.gaveCurrency }, words);
    const Got = money({ amount: exchange.gotAmount, currency: exchange.gotCurrency }, words);
    const aspects = { Gave, Got, Date: formatDay(exchange.day), 'Whose money': named(exchange.ownerId ?? null, words) };
    return {
      title: exchange.isWithdrawal ? describeExchange(exchange, words.home) : `Exchange of ${Gave} for ${Got}`,
      summary: [aspects.Date, aspects['Whose money'], 'Sets the cash rate'].filter(Boolean).join(' · '),
      aspects: {
        ...aspects,
        Kind: exchange.isWithdrawal ? 'withdrawal' : 'exchange',
        Converted: dayRate(exchange.gaveRate, exchange.gaveCurrency),
      },
    };
  },
  handovers: (handover, words) => {
    const [From, To] = [words.nameOf(handover.fromId), words.nameOf(handover.toId)];
    return {
      title: `Money from ${From} to ${To}`,
      summary: `${money(handover, words)} · ${formatDay(handover.day)}`,
      aspects: { ...priced(handover, words), From, To, Note: handover.note },
    };
  },
  expenses: (expense, words) => ({
    title: expense.kind === 'refund' ? `Refund: ${expense.item}` : expense.item,
    summary: `${money(expense, words)} · ${formatDay(expense.day)}`,
    aspects: {
      Item: expense.item,
      ...priced(expense, words),
      Category: words.nameOf(expense.categoryId),
      Payment: words.nameOf(expense.paymentMethodId),
      'Paid by': named(expense.payerId, words),
      'Shared by': sharers(expense, words),
      Place: [expense.placeName, position(expense)].filter(Boolean).join(' at '),
      Country: expense.country ?? '',
      'Spread over': expense.spread ? formatDayRange(expense.spread.from, expense.spread.to) : '',
      Personal: expense.isPersonal ? 'yes' : 'no',
      Note: expense.note,
    },
  }),
  photos: (photo, words) => ({
    title: `Photo ${photo.position + 1} of ${words.nameOf(photo.expenseId)}`,
    aspects: { Place: position(photo) },
  }),
};

export const portraitOf = <K extends keyof Portrayed>(kind: K, record: Portrayed[K], words: Wording): Portrait =>
  PORTRAITS[kind](record, words);
