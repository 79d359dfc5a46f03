import { figureIn, formatMoney } from '@/lib/domain/money/format';
import { gaveRateOf, isUnpriced } from '@/lib/domain/rates/cashRates';
import { formatExchangeRate, formatRate } from '@/lib/domain/rates/formatRate';
import { partyName, type PartyNames } from '@/lib/domain/settlement/parties';
import { countOf } from '@/lib/domain/text';
import type { CurrencyCode } from '@/types/basics';
import type { CashFlow, Holding, OwnerId } from '@/types/cash';
import { FUND, type Person } from '@/types/people';
import type { Exchange, ExchangeInput } from '@/types/rates';

const FLOW_NAMES: Record<CashFlow, string> = {
  received: 'Received',
  got: 'Got',
  refunded: 'Refunded',
  sold: 'Changed',
  spent: 'Spent',
  handedOver: 'Handed over',
};

/** The flows that any of these holdings has, money in before money out. */
export const flowsIn = (holdings: Holding[]) =>
  (Object.entries(FLOW_NAMES) as [CashFlow, string][]).filter(([flow]) => holdings.some((each) => each[flow] !== '0'));

/** "Got 30,000 · Spent 4,500". */
export const describeFlows = (holding: Holding): string =>
  flowsIn([holding])
    .map(([flow, name]) => `${name} ${figureIn(holding.currency, holding[flow])}`.replace(/ /g, '\u00a0'))
    .join(' · ');

/** "My cash", "Ben’s cash", "Team fund". */
export function purseName(ownerId: OwnerId, people: Person[], meId: OwnerId, names?: PartyNames): string {
  if (ownerId === null || ownerId === meId) return 'My cash';
  return partyName(ownerId, people, names) + (ownerId === FUND ? '' : '’s cash');
}

/** "¥30,000 for $200.00", "¥30,000 withdrawn". */
export function describeExchange(exchange: ExchangeInput, home: CurrencyCode): string {
  const { gaveAmount, gaveCurrency, gotAmount, gotCurrency, isWithdrawal } = exchange;
  const got = formatMoney(gotAmount, gotCurrency, home) + (isWithdrawal ? ' withdrawn' : '');
  return gaveCurrency === gotCurrency ? got : `${got} for ${formatMoney(gaveAmount, gaveCurrency, home)}`;
}

/** "1 USD = 150 JPY". Null for a withdrawal in the home currency, or one whose day's rate is not in. */
export function describeExchangeRate(exchange: Exchange, home: CurrencyCode): string | null {
  if (exchange.gaveCurrency !== exchange.gotCurrency) return formatExchangeRate(exchange);
  const rate = isUnpriced(exchange, home) && gaveRateOf(exchange, home);
  return rate ? `${formatRate(rate, exchange.gotCurrency, home)}, the day’s rate` : null;
}

export const describeUnowned = (count: number): string | null =>
  count === 0
    ? null
    : `${countOf(count, 'exchange does', 'exchanges do')} not say whose money it was, so the fund’s cash may be wrong.`;

export const cashLabel = (ownerId: OwnerId): string => (ownerId === FUND ? 'Fund’s cash left' : 'Cash left');

export const describeUndrawn = (count: number, home: CurrencyCode): string =>
  `The fund’s ${home} is too high by ${countOf(count, 'card payment or withdrawal', 'card payments or withdrawals')} with no rate yet.`;
