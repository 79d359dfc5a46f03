import { describeUnowned } from '@/lib/domain/cash/wording';
import { sumOf } from '@/lib/domain/money/decimal';
import type { Decimal } from '@/types/basics';
import type { FundAccount, Settlement, Terms } from '@/types/settlement';
import { senderOf } from './parties';
import { negated, RATES_AND_ROUNDING, sizeOf, sideOf, type BalanceSide } from './wording';

export interface FundRow {
  label: string;
  side: 'moneyIn' | 'moneyOut';
  amount: Decimal;
}

/** The fund's account, for the screen and the book. The rows of each side add up to the fund's figure of that name. */
export function fundRows(fund: FundAccount, terms: Terms): FundRow[] {
  const fromTeam = terms.settlesBy === 'dues' ? 'Dues and payments from the team' : 'Contributions from the team';
  const rows: FundRow[] = [
    { label: fromTeam, side: 'moneyIn', amount: fund.contributions },
    { label: 'Gifts from outside', side: 'moneyIn', amount: fund.gifts },
    { label: 'Expenses paid', side: 'moneyOut', amount: sumOf([fund.spent, negated(fund.rateDifference)]) },
    { label: RATES_AND_ROUNDING, side: 'moneyOut', amount: fund.rateDifference },
    { label: 'Paid back to people', side: 'moneyOut', amount: fund.refunds },
    { label: `Returned to ${senderOf(terms)}`, side: 'moneyOut', amount: fund.returned },
  ];
  return rows.filter(({ amount }) => amount !== '0');
}

/** What stands under those rows. */
export const fundRemarks = (fund: FundAccount): string[] =>
  [
    fund.rateDifference !== '0' &&
      `${RATES_AND_ROUNDING}: what the fund really spent, less the sum of its expenses, each converted by itself.`,
    describeUnowned(fund.unownedCount),
  ].filter((remark) => remark !== false && remark !== null);

/** From what the fund holds now to what the sender gets or gives. The rows add up to the fund's `toSender`. */
export function closingOf(settlement: Settlement) {
  const { fund, accounts, hasBalances } = settlement;
  if (!fund || !hasBalances) return null;
  const balances = accounts.map(({ balance }) => balance);
  const fromThoseWho = (side: BalanceSide) => negated(sumOf(balances.filter((each) => sideOf(each) === side)));
  const steps = [
    { label: 'To come from the team', amount: fromThoseWho('owes') },
    { label: 'To pay back to the team', amount: fromThoseWho('getsBack') },
    { label: 'Unassigned, not yet settled', amount: sumOf([fund.toSender, negated(fund.left), ...balances]) },
  ];
  const sender = senderOf(settlement);
  const ends = { getsBack: `To return to ${sender}`, owes: `To come from ${sender}`, settled: 'Left at the end' };
  return {
    rows: [{ label: 'Left in the fund', amount: fund.left }, ...steps.filter(({ amount }) => amount !== '0')],
    end: { label: ends[sideOf(fund.toSender)], amount: sizeOf(fund.toSender) },
  };
}
