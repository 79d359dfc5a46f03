import Big from 'big.js';
import type { CurrencyCode, Decimal } from '@/types/basics';
import type { Exchange } from '@/types/rates';
import { isPlausibleRate, rateOf } from './rate';

/** Home units for one unit of cash, by currency. */
export type CashRates = Map<CurrencyCode, Decimal>;

/** Past this, so much was changed back that the little spent cannot carry the changer's margin. */
const LARGEST_SHIFT = '0.25';

/** Tells cash that was bought from cash that was changed back into what, directly or not, had bought it. */
function byDirection(exchanges: Exchange[], home: CurrencyCode) {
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
  return { bought, changedBack };
}

const gaveRateOf = ({ gaveRate }: Exchange, home: CurrencyCode): Decimal | null =>
  gaveRate?.home === home ? gaveRate.rate : null;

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
  if (bought.units.eq(0)) return sold.units.eq(0) ? null : rateOf(sold.worth, sold.units);
  const gross = rateOf(bought.worth, bought.units);
  if (sold.units.gte(bought.units)) return gross;
  const net = rateOf(bought.worth.minus(sold.worth), bought.units.minus(sold.units));
  return new Big(net).minus(gross).abs().gt(new Big(gross).times(LARGEST_SHIFT)) ? gross : net;
}

/**
 * What a unit of each currency's cash cost: all that was given for it, less what came of changing some back, over
 * the units kept. Foreign money given counts at its own cash rate, or else at the rate of the exchange's day.
 */
export function cashRatesOf(exchanges: Exchange[], home: CurrencyCode): CashRates {
  const { bought, changedBack } = byDirection(exchanges, home);
  const known = new Map<CurrencyCode, Decimal | null>([[home, '1']]);

  function dayRateWhenGiven(currency: CurrencyCode) {
    const purchase = bought.find((each) => each.gaveCurrency === currency);
    return purchase ? gaveRateOf(purchase, home) : null;
  }

  function cashRate(currency: CurrencyCode): Decimal | null {
    if (known.has(currency)) return known.get(currency) ?? null;
    const purchases = bought
      .filter((each) => each.gotCurrency === currency)
      .map((each) => ({
        units: each.gotAmount,
        price: each.gaveAmount,
        priceRate: cashRate(each.gaveCurrency) ?? gaveRateOf(each, home),
      }));
    const sales = changedBack
      .filter((each) => each.gaveCurrency === currency && each.gotCurrency !== currency)
      .map((each) => ({
        units: each.gaveAmount,
        price: each.gotAmount,
        priceRate: cashRate(each.gotCurrency) ?? dayRateWhenGiven(each.gotCurrency),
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

/** The exchanges that count in no average until the rate of their day is known. */
export const awaitingDayRate = (exchanges: Exchange[], home: CurrencyCode, rates: CashRates): Exchange[] =>
  byDirection(exchanges, home).bought.filter(
    (each) => each.gaveCurrency !== home && !rates.has(each.gaveCurrency) && gaveRateOf(each, home) === null,
  );
