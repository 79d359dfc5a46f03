import { describeUnowned } from '@/lib/domain/cash/wording';
import { sumOf } from '@/lib/domain/money/decimal';
import { formatMoney } from '@/lib/domain/money/format';
import type { CurrencyCode, Decimal } from '@/types/basics';
import type { FundAccount } from '@/types/settlement';
import { negated, RATES_AND_ROUNDING } from './wording';

export interface FundRow {
  label: string;
  side: 'moneyIn' | 'moneyOut';
  amount: Decimal;
}

/** The fund's account, for the screen and the book. The rows of each side add up to the fund's figure of that name. */
export function fundRows(fund: FundAccount): FundRow[] {
  const rows: FundRow[] = [
    { label: 'Contributions from the team', side: 'moneyIn', amount: fund.contributions },
    { label: 'Gifts from outside', side: 'moneyIn', amount: fund.gifts },
    { label: 'Expenses paid', side: 'moneyOut', amount: sumOf([fund.spent, negated(fund.rateDifference)]) },
    { label: RATES_AND_ROUNDING, side: 'moneyOut', amount: fund.rateDifference },
    { label: 'Paid back to people', side: 'moneyOut', amount: fund.refunds },
  ];
  return rows.filter(({ amount }) => amount !== '0');
}

/** What stands under those rows. */
export const fundRemarks = (fund: FundAccount, home: CurrencyCode): string[] =>
  [
    fund.rateDifference !== '0' &&
      `${RATES_AND_ROUNDING}: what the fund really spent, less the sum of its expenses, each converted by itself.`,
    fund.giftsLeft !== '0' && `${formatMoney(fund.giftsLeft, home)} of the gifts is unspent and stays in the fund.`,
    describeUnowned(fund.unownedCount),
  ].filter((remark) => remark !== false && remark !== null);
