import Big from 'big.js';
import { sumOf } from '@/lib/domain/money/decimal';
import { formatAmounts, formatMoney } from '@/lib/domain/money/format';
import type { Decimal, Money } from '@/types/basics';
import { FUND } from '@/types/people';
import type { Payment, Settlement } from '@/types/settlement';

// The plan is in the home currency, and the fund may hold its money in others.

const holdings = ({ fund }: Settlement): Money[] =>
  (fund?.byCurrency ?? []).map(({ currency, left }) => ({ amount: left, currency }));

const openSum = ({ plan }: Settlement, side: 'fromId' | 'toId') =>
  sumOf(plan.filter((line) => line.handoverId === null && line[side] === FUND).map(({ amount }) => amount));

/** What the fund holds in the home currency, with what the plan still brings in. */
const payable = (settlement: Settlement) =>
  new Big(holdings(settlement).find(({ currency }) => currency === settlement.homeCurrency)?.amount ?? 0).plus(
    openSum(settlement, 'toId'),
  );

export interface CashToChange {
  /** In the home currency. */
  lacking: Decimal;
  foreign: Money[];
}

/** The plan's first step, when the fund cannot pay what it owes without its foreign cash. */
export function cashToChange(settlement: Settlement): CashToChange | null {
  const lacking = new Big(openSum(settlement, 'fromId')).minus(payable(settlement));
  const foreign = holdings(settlement).filter(
    ({ amount, currency }) => currency !== settlement.homeCurrency && new Big(amount).gt(0),
  );
  return lacking.gt(0) && foreign.length > 0 ? { lacking: lacking.toFixed(), foreign } : null;
}

export const waitsForCash = (settlement: Settlement, { fromId, amount }: Payment): boolean =>
  fromId === FUND && cashToChange(settlement) !== null && payable(settlement).lt(amount);

export function describeCashToChange(settlement: Settlement): string | null {
  const step = cashToChange(settlement);
  if (!step) return null;
  const home = settlement.homeCurrency;
  return `First change ${formatAmounts(step.foreign, home)} back, or hand it out. Without it the fund is ${formatMoney(step.lacking, home)} short.`;
}

/** How far the fund is below zero, in each currency where it is. */
export const overdrawnBy = (settlement: Settlement): Money[] =>
  holdings(settlement)
    .filter(({ amount }) => amount.startsWith('-'))
    .map(({ amount, currency }) => ({ amount: amount.slice(1), currency }));

/** Says what neither the plan's payments nor its first step will mend. */
export function describeOverdrawn(settlement: Settlement): string | null {
  const home = settlement.homeCurrency;
  const isMended = cashToChange(settlement) !== null || payable(settlement).gte(0);
  const short = overdrawnBy(settlement).filter(({ currency }) => currency !== home || !isMended);
  if (short.length === 0) return null;
  return `The fund has paid out ${formatAmounts(short, home)} more than it had. Record the money that it changed or was given.`;
}
