import { itemField } from '@/lib/domain/fields';
import { readAmount } from '@/lib/domain/money/readAmount';
import { fieldsOf } from '@/lib/domain/parse/askedFields';
import type { Money } from '@/types/basics';
import type { Answers, Entry, EntryProblems } from '@/types/entry';
import type { SpokenField } from '@/types/parse';
import { answersOfEach } from './answers';
import { exchangeProblems } from './exchanges';
import { handoverProblem } from './handovers';

/** Null while the amount or the currency is wanting. */
export function priceOf({ currency, typedAmount }: Answers): Money | null {
  const amount = currency && readAmount(typedAmount, currency).amount;
  return currency && amount ? { amount, currency } : null;
}

function fieldProblems(answers: Answers, fields: SpokenField[]): EntryProblems {
  const { currency, typedAmount, item } = answers;
  const lacks = (field: SpokenField, answer: unknown) => fields.includes(field) && answer === null;
  const amount = fields.includes('amount') && currency !== null && readAmount(typedAmount, currency).problem;
  const name = fields.includes('item') && item !== null && itemField.safeParse(item).error?.issues[0]?.message;
  return {
    ...(amount && { amount }),
    ...(name && { item: name }),
    ...(lacks('currency', currency) && { currency: 'Choose a currency.' }),
    ...(lacks('payment', answers.paymentMethodId) && { payment: 'Choose how it was paid.' }),
    ...(lacks('category', answers.categoryId) && { category: 'Choose a category.' }),
    ...(lacks('date', answers.day) && { date: 'Choose the day.' }),
  };
}

/** What keeps an entry from being saved. */
export function problemsOf(entry: Entry): EntryProblems {
  const { heard, answers, asked } = entry;
  if (asked.includes('target') && answers.targetId === undefined) {
    return { target: heard.intent.value === 'refund' ? 'Choose what this money is for.' : 'Choose what to change.' };
  }
  const people = answers.handover && handoverProblem(answers.handover);
  return Object.assign(
    { ...exchangeProblems(entry), ...(people && { people }) },
    ...answersOfEach(entry).map((each) => fieldProblems(each.answers, fieldsOf(heard))),
  );
}
