import Big from 'big.js';
import { sumOf } from '@/lib/domain/money/decimal';
import { formatAmounts, formatMoney, formatUnconverted } from '@/lib/domain/money/format';
import { countOf } from '@/lib/domain/text';
import type { CurrencyCode, Decimal } from '@/types/basics';
import { FUND, OUTSIDE, type Person } from '@/types/people';
import type { Payment, PersonAccount, Settlement, Statement, StatementLine } from '@/types/settlement';
import { overdrawnBy } from './fundCash';
import { partyName, receiverName, senderOf, type PartyNames } from './parties';

export const RATES_AND_ROUNDING = 'Rates and rounding';

const SHARE = 'Share';

export type BalanceSide = 'owes' | 'getsBack' | 'settled';

export const BALANCE_WORDS: Record<BalanceSide, string> = { owes: 'Owes', getsBack: 'Gets back', settled: 'Settled' };

export const sideOf = (balance: Decimal): BalanceSide =>
  balance === '0' ? 'settled' : balance.startsWith('-') ? 'owes' : 'getsBack';

export const sizeOf = (amount: Decimal): Decimal => amount.replace('-', '');

export const negated = (amount: Decimal): Decimal => new Big(0).minus(amount).toFixed();

/** "Owes €15.00", "Gets back €15.00" or "Settled". */
export const describeBalance = (balance: Decimal, home: CurrencyCode): string =>
  balance === '0' ? BALANCE_WORDS.settled : `${BALANCE_WORDS[sideOf(balance)]} ${formatMoney(sizeOf(balance), home)}`;

export const peopleOf = ({ accounts }: Settlement): Person[] => accounts.map(({ person }) => person);

/** Why what they owe by shares is not their share. */
function differenceLabel({ unsettled, fund }: Settlement): string {
  if (unsettled.lacking.noPayer === 0) return RATES_AND_ROUNDING;
  return fund && fund.rateDifference !== '0' ? 'No payer yet, and rounding' : 'Left out: no payer yet';
}

/** The terms that add up to a balance, without those that are zero. `brief` is for a row of the table. */
export function balanceTerms({ settlement, account }: Pick<Statement, 'settlement' | 'account'>) {
  const { share, owed, dues, paid, handedOver, received, covered, heldBack } = account;
  const term = (amount: Decimal, brief: string, label = brief) => ({ label, brief, amount });
  const charges =
    settlement.settlesBy === 'dues'
      ? [term(negated(dues), 'Dues'), term(negated(owed), 'Personal', 'Personal expenses')]
      : [
          term(negated(share), SHARE, 'Share of expenses'),
          term(
            sumOf([share, negated(owed)]),
            settlement.unsettled.lacking.noPayer > 0 ? 'No payer yet' : 'Rounding',
            differenceLabel(settlement),
          ),
        ];
  return [
    term(paid, 'Paid', 'Paid for expenses'),
    term(handedOver, 'Handed over'),
    term(covered, 'Gifts', 'Covered by gifts'),
    term(negated(received), 'Received'),
    ...charges,
    term(negated(heldBack), 'Held back', 'Held back: Unassigned, paid by the fund'),
  ].filter(({ amount }) => amount !== '0');
}

/**
 * A row's terms, a line each. By shares they are what stands against the share beside them. By dues, where the share
 * is no part of it, they come to the balance itself: "Dues $600.00", "− Paid $100.00" for someone who owes $500.00.
 */
export function describeSum(settlement: Settlement, account: PersonAccount): string {
  const startsFromDebt = settlement.settlesBy === 'dues' && sideOf(account.balance) !== 'getsBack';
  const terms = balanceTerms({ settlement, account }).filter(({ brief }) => brief !== SHARE);
  const adds = ({ amount }: { amount: Decimal }) => amount.startsWith('-') === startsFromDebt;
  return (
    [...terms.filter(adds), ...terms.filter((term) => !adds(term))]
      .map((term, index) => {
        const sign = !adds(term) ? '− ' : index > 0 ? '+ ' : '';
        return `${sign}${term.brief} ${formatMoney(sizeOf(term.amount), settlement.homeCurrency)}`;
      })
      .join('\n') || `Paid ${formatMoney('0', settlement.homeCurrency)}`
  );
}

export const describePayment = ({ fromId, toId }: Payment, people: Person[], names?: PartyNames): string =>
  `${partyName(fromId, people, names)} ${toId === OUTSIDE ? 'returns to' : 'pays'} ${receiverName(toId, people, names)}`;

/** What the balances leave out, or null when they hold everything. */
export function describeUnsettled({ unsettled: { expenses, handovers }, homeCurrency }: Settlement): string | null {
  const converted =
    expenses.count > expenses.unconvertedCount ? [{ amount: expenses.converted, currency: homeCurrency }] : [];
  const parts = [
    expenses.count > 0 &&
      `${countOf(expenses.count, 'expense')} (${formatAmounts([...converted, ...expenses.unconverted], homeCurrency)})`,
    handovers.length > 0 && `money handed over without a rate (${formatAmounts(handovers, homeCurrency)})`,
  ].filter((part) => part !== false);
  return parts.length === 0 ? null : `The balances leave out ${parts.join(' and ')}.`;
}

/** "€30.00 among 2 · paid by Ana". */
export function describeLine(line: StatementLine, people: Person[], home: CurrencyCode): string {
  const amount = formatMoney(line.amount, line.currency, home);
  const sharers = ['for nobody yet', line.isShared ? 'alone' : 'for someone else'][line.sharerCount];
  const sharing = `${amount} ${sharers ?? `${line.isEven ? '' : 'unevenly '}among ${line.sharerCount}`}${line.isPersonal ? ' · personal' : ''}`;
  const payer = line.payerId === FUND ? 'the fund' : line.payerId && partyName(line.payerId, people);
  if (line.kind === 'refund') return `${sharing} · refunded${payer ? ` to ${payer}` : ''}`;
  return payer ? `${sharing} · paid by ${payer}` : sharing;
}

export const describePart = ({ isShared, part }: StatementLine, home: CurrencyCode): string =>
  !isShared ? 'No share' : part === null ? 'No rate yet' : formatMoney(part, home);

/** The expenses that a person shares but that are in none of their figures, for lack of a rate. */
export function describeUnconverted({ lines, settlement }: Statement): string | null {
  const waiting = lines.filter(({ isShared, part }) => isShared && part === null);
  const unconverted = [...new Set(waiting.map(({ currency }) => currency))].map((currency) => ({
    currency,
    amount: sumOf(waiting.filter((line) => line.currency === currency).map(({ amount }) => amount)),
  }));
  const note = formatUnconverted({ unconvertedCount: waiting.length, unconverted }, settlement.homeCurrency);
  return note && `${note}. Their part of that is not counted yet.`;
}

export function describeProgress(settlement: Settlement): string {
  const { plan, hasBalances, unsettled, homeCurrency } = settlement;
  const open = plan.filter(({ handoverId }) => handoverId === null).length;
  if (open > 0) return `${countOf(open, 'payment')} to make`;
  const short = overdrawnBy(settlement);
  if (short.length > 0) return `The fund is ${formatAmounts(short, homeCurrency)} short`;
  if (!hasBalances) return 'Who pays whom';
  return unsettled.expenses.count + unsettled.handovers.length > 0 ? 'Settled so far' : 'All settled';
}

/** Why the plan has a line for the sender. */
export function describeSendersLine(settlement: Settlement): string | null {
  const { fund, settlesBy, homeCurrency } = settlement;
  if (!fund || fund.toSender === '0') return null;
  const [amount, sender] = [formatMoney(sizeOf(fund.toSender), homeCurrency), senderOf(settlement)];
  if (fund.toSender.startsWith('-'))
    return `The fund is ${amount} short once everyone is settled. That comes from ${sender}.`;
  return settlesBy === 'dues'
    ? `${amount} is left once everyone is settled. It goes back to ${sender}.`
    : `${amount} of the gifts is unused. It goes back to ${sender}, and is not shared out.`;
}

export function describeHeldBack({ accounts, homeCurrency }: Settlement): string | null {
  const held = sumOf(accounts.map(({ heldBack }) => heldBack));
  if (held === '0') return null;
  return `${formatMoney(held, homeCurrency)} is held back from what people get, because the fund has spent it on expenses that nobody shares yet.`;
}
