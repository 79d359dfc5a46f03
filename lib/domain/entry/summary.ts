import { purseName } from '@/lib/domain/cash/wording';
import { describeSpread, formatDayFrom } from '@/lib/domain/days';
import { signed } from '@/lib/domain/expenses/refunds';
import { formatAmounts } from '@/lib/domain/money/format';
import { payerVerb } from '@/lib/domain/sharing/describe';
import { joinDetails, joinWithAnd } from '@/lib/domain/text';
import type { Day, Id } from '@/types/basics';
import type { Entry } from '@/types/entry';
import type { Expense, ExpenseKind } from '@/types/expense';
import type { Category, PaymentMethod } from '@/types/lists';
import type { SpokenField } from '@/types/parse';
import { FUND } from '@/types/people';
import { isAskedNext } from './answers';
import { exchangeOf } from './exchanges';
import { expensesOf, type Surroundings } from './expenses';
import { handoversOf } from './handovers';
import { priceOf } from './problems';
import { describeGiving } from './recorded';

const MOST_NAMES = 4;

export type Names = Surroundings & { paymentMethods: Pick<PaymentMethod, 'id' | 'name'>[]; today: Day };

export interface Details {
  kind: ExpenseKind;
  categoryId: Id | null;
  paymentMethodId: Id | null;
  day: Day | null;
  payerId: Id | null;
  sharedBy?: Id[] | null;
  spread?: Expense['spread'];
}

export const nameIn = (list: { id: Id; name: string }[], id: Id | null) => list.find((each) => each.id === id)?.name;

/** "Food · Card · Yesterday · Ana paid · for Ana and Ben", with only the parts that are known. */
export function describeDetails(
  details: Details,
  { categories, paymentMethods, people, today }: Omit<Names, 'trip'>,
): string {
  const { kind, categoryId, paymentMethodId, day, payerId, sharedBy, spread } = details;
  const payer = payerId === FUND ? 'The fund' : nameIn(people, payerId);
  const sharers = (sharedBy ?? []).flatMap((id) => nameIn(people, id) ?? []);
  const isEveryone = sharers.length > 2 && sharers.length === people.length;
  return joinDetails([
    kind === 'refund' && 'Refund',
    nameIn(categories, categoryId),
    nameIn(paymentMethods, paymentMethodId),
    day !== null && day !== today && formatDayFrom(day, today),
    spread && describeSpread(spread),
    payer && `${payer} ${payerVerb(kind)}`,
    sharers.length > 0 &&
      `for ${isEveryone ? 'everyone' : sharers.length > MOST_NAMES ? `${sharers.length} people` : joinWithAnd(sharers)}`,
  ]);
}

export interface SummaryLine extends Pick<Category, 'icon'>, Partial<Pick<Category, 'color'>> {
  name: string;
  sum: string;
  details: string;
}

/** `target` is the name of what it changes, once that is known. */
function changeLine({ heard, answers }: Entry, sum: string, names: Names, target?: string): SummaryLine {
  const { spoken, change } = heard;
  const said = <Value>(field: SpokenField, value: Value) => (spoken.includes(field) ? value : null);
  const { leaving, step = 'to' } = change ?? {};
  const listed = (lead: string, ids: Id[] | null = []) =>
    !!ids?.length && `${lead} ${joinWithAnd(ids.flatMap((id) => nameIn(names.people, id) ?? []))}`;
  const details = describeDetails(
    {
      kind: 'expense',
      categoryId: said('category', answers.categoryId),
      paymentMethodId: said('payment', answers.paymentMethodId),
      day: null,
      payerId: said('payer', answers.payerId),
      sharedBy: leaving ? null : said('sharedBy', answers.sharedBy),
    },
    names,
  );
  return {
    icon: 'create-outline',
    name: target ?? (heard.reference ? 'Change to' : 'Budget'),
    sum: said('amount', { to: '', up: '+', down: '−' }[step] + sum) ?? said('currency', answers.currency) ?? '',
    details: joinDetails([
      said('item', answers.item),
      details,
      said('date', answers.day && formatDayFrom(answers.day, names.today)),
      said('spread', heard.spread && describeSpread(heard.spread)),
      leaving && said('sharedBy', joinDetails([listed('With', answers.sharedBy), listed('Without', leaving)])),
    ]),
  };
}

/** Exactly what Save would store, a line for each record. */
export function summaryOf(entry: Entry, names: Names, target?: Expense): SummaryLine[] {
  const { heard, answers } = entry;
  const { trip, people, categories, today } = names;
  const home = trip.homeCurrency;
  const price = priceOf(answers);
  const sum = price ? formatAmounts([price], home) : '';
  const day = answers.day !== null && answers.day !== today && formatDayFrom(answers.day, today);
  const money = price ?? { amount: '0', currency: home };
  if (heard.change) return [changeLine(entry, sum, names, target?.item)];
  if (answers.exchange) {
    const { exchange, fee } = exchangeOf(entry, { ...money, currency: '' });
    const given =
      exchange.gaveCurrency &&
      `for ${formatAmounts([{ amount: exchange.gaveAmount, currency: exchange.gaveCurrency }], home)}`;
    const owner = answers.payerId && purseName(answers.payerId, people, trip.mePersonId);
    const details = joinDetails([given, fee && `${formatAmounts([fee], home)} fee`, owner, day]);
    return [{ icon: 'cash-outline', name: exchange.isWithdrawal ? 'Withdrawal' : 'Exchange', sum, details }];
  }
  if (answers.handover) {
    const handovers = handoversOf(entry, money);
    const each = sum && handovers.length > 1 ? `${sum} each` : sum;
    return [
      {
        icon: 'swap-horizontal',
        name: describeGiving(handovers, people, trip),
        sum: each,
        details: joinDetails([day, heard.note]),
      },
    ];
  }
  return expensesOf(entry, names, target).map(
    ({ kind = 'expense', item, amount, currency, shares, ...input }, index) => {
      const own = answers.keepsAllPrices && heard.several[index];
      const { icon = 'help-outline', color } = categories.find(({ id }) => id === input.categoryId) ?? {};
      return {
        icon,
        color,
        name: item || (kind === 'refund' ? 'Refund' : 'Expense'),
        sum:
          own && isAskedNext(own)
            ? 'Asked next'
            : amount && formatAmounts([{ amount: signed({ kind }, amount), currency }], home),
        details: describeDetails(
          { ...input, kind, day: answers.day && input.day, sharedBy: Object.keys(shares) },
          names,
        ),
      };
    },
  );
}
