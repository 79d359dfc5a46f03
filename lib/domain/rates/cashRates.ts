import Big from 'big.js';
import type { CurrencyCode, Decimal } from '@/types/basics';
import type { OwnerId } from '@/types/cash';
import type { Exchange, ExchangeInput } from '@/types/rates';
import { isPlausibleRate, rateOf } from './rate';

/** Home units for one unit of cash, by currency. */
export type CashRates = Map<CurrencyCode, Decimal>;

/** Past this, so much was changed back that the little spent cannot carry the changer's margin. */
const LARGEST_SHIFT = '0.25';

/** A withdrawal of foreign cash whose cost has not been typed from the statement. */
export const isUnpriced = ({ gaveCurrency, gotCurrency }: ExchangeInput, home: CurrencyCode): boolean =>
  gaveCurrency === gotCurrency && gotCurrency !== home;

/** Tells cash that was bought from cash that was changed back into what, directly or not, had bought it. */
export function byDirection(all: Exchange[], home: CurrencyCode) {
  const exchanges = all.filter(({ isWithdrawal }) => !isWithdrawal);
  const boughtAtHome = new Set(exchanges.filter((each) => each.gaveCurrency === home).map((each) => each.gotCurrency));
  const order = ({ gaveCurrency, day, id }: Exchange) => `${boughtAtHome.has(gaveCurrency) ? 0 : 1}${day}${id}`;
  const [bought, changedBack]: [Exchange[], Exchange[]] = [[], []];
  for (const exchange of [...exchanges].sort((a, b) => (order(a) < order(b) ? -1 : 1))) {
    const downstream = new Set([exchange.gotCurrency]);
    for (const currency of downstream) {
      for (const each of bought) if (each.gaveCurrency === currency) downstream.add(each.gotCurrency);
    }
    (exchange.gotCurrency === home || downstream.has(exchange.gaveCurrency) ? changedBack : bought).push(exchange);
  }
  const withdrawn = all.filter(({ isWithdrawal, gotCurrency }) => isWithdrawal && gotCurrency !== home);
  return { bought: [...bought, ...withdrawn], changedBack };
}

export const gaveRateOf = ({ gaveRate }: Exchange, home: CurrencyCode): Decimal | null =>
  gaveRate?.home === home ? gaveRate.rate : null;

/** What came out of an account was no cash, so it has no cash rate. */
const needsDayRate = ({ isWithdrawal, gaveCurrency }: Exchange, home: CurrencyCode) =>
  isWithdrawal && gaveCurrency !== home;

type Lot = { units: Decimal; price: Decimal; priceRate: Decimal | null };

function sumLots(lots: Lot[]) {
  let [units, worth] = [new Big(0), new Big(0)];
  for (const lot of lots) {
    if (lot.priceRate === null) continue;
    [units, worth] = [units.plus(lot.units), worth.plus(new Big(lot.price).times(lot.priceRate))];
  }
  return { units, worth };
}

function average(purchases: Lot[], sales: Lot[]): Decimal | null {
  const [bought, sold] = [sumLots(purchases), sumLots(sales)];
  if (bought.units.eq(0)) return null;
  const gross = rateOf(bought.worth, bought.units);
  if (sold.units.gte(bought.units)) return gross;
  const net = rateOf(bought.worth.minus(sold.worth), bought.units.minus(sold.units));
  return new Big(net).minus(gross).abs().gt(new Big(gross).times(LARGEST_SHIFT)) ? gross : net;
}

/**
 * What a unit of each currency's cash cost: all that was given for it, less what came of changing some back, over
 * the units kept. Foreign cash given counts at its own cash rate, else at that in `others`, else at the rate of the
 * exchange's day.
 */
export function cashRatesOf(exchanges: Exchange[], home: CurrencyCode, others?: CashRates): CashRates {
  const { bought, changedBack } = byDirection(exchanges, home);
  const known = new Map<CurrencyCode, Decimal | null>([[home, '1']]);

  function dayRateWhenGiven(currency: CurrencyCode) {
    const purchase = bought.find((each) => each.gaveCurrency === currency);
    return purchase ? gaveRateOf(purchase, home) : null;
  }

  const priceOf = (currency: CurrencyCode) => cashRate(currency) ?? others?.get(currency) ?? null;

  // Leftovers that their owner was never seen to buy say nothing of what anyone's cash cost.
  const wasBought = ({ gaveCurrency, ownerId }: Exchange) =>
    bought.some((each) => each.gotCurrency === gaveCurrency && (!ownerId || (each.ownerId ?? ownerId) === ownerId));

  function cashRate(currency: CurrencyCode): Decimal | null {
    if (known.has(currency)) return known.get(currency) ?? null;
    const purchases = bought
      .filter((each) => each.gotCurrency === currency)
      .map((each) => ({
        units: each.gotAmount,
        price: each.gaveAmount,
        priceRate: (needsDayRate(each, home) ? null : priceOf(each.gaveCurrency)) ?? gaveRateOf(each, home),
      }));
    const sales = changedBack
      .filter((each) => each.gaveCurrency === currency && each.gotCurrency !== currency && wasBought(each))
      .map((each) => ({
        units: each.gaveAmount,
        price: each.gotAmount,
        priceRate: priceOf(each.gotCurrency) ?? dayRateWhenGiven(each.gotCurrency),
      }));
    const rate = average(purchases, sales);
    known.set(currency, rate !== null && isPlausibleRate(rate) ? rate : null);
    return cashRate(currency);
  }

  const rates: CashRates = new Map();
  for (const currency of exchanges.flatMap((each) => [each.gaveCurrency, each.gotCurrency]).sort()) {
    const rate = currency === home ? null : cashRate(currency);
    if (rate !== null) rates.set(currency, rate);
  }
  return rates;
}

/** The rate at which an owner's cash converts, if it has one. */
export type OwnersRates = (ownerId: OwnerId, currency: CurrencyCode) => Decimal | undefined;

/** Their own average, or the trip's where they have none. An exchange that names no owner counts for everyone. */
export function ownersRatesOf(exchanges: Exchange[], home: CurrencyCode): OwnersRates {
  const trips = cashRatesOf(exchanges, home);
  const byOwner = new Map<OwnerId, CashRates>();
  return (ownerId, currency) => {
    const isTheirs = (exchange: Exchange) => (exchange.ownerId ?? ownerId) === ownerId;
    const own = byOwner.get(ownerId) ?? cashRatesOf(exchanges.filter(isTheirs), home, trips);
    byOwner.set(ownerId, own);
    return own.get(currency) ?? trips.get(currency);
  };
}

/** The exchanges whose cost goes by the rate of their day. */
export function atDayRate(exchanges: Exchange[], home: CurrencyCode): Exchange[] {
  const rates = cashRatesOf(exchanges, home);
  return byDirection(exchanges, home).bought.filter(
    (each) => needsDayRate(each, home) || (each.gaveCurrency !== home && !rates.has(each.gaveCurrency)),
  );
}

/** The exchanges that count in no average until the rate of their day is known. */
export const awaitingDayRate = (exchanges: Exchange[], home: CurrencyCode): Exchange[] =>
  atDayRate(exchanges, home).filter((each) => gaveRateOf(each, home) === null);
