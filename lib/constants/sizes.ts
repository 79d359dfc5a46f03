import type { CurrencyCode } from '@/types/basics';

/** Roughly how many units buy a US dollar. It serves only to doubt an amount, never to convert one. */
// prettier-ignore
export const ROUGH_UNITS_PER_DOLLAR: Record<CurrencyCode, number> = {
  AED: 3.7, AFN: 67, ALL: 85, AMD: 380, AOA: 920, ARS: 1400, AUD: 1.5, AWG: 1.8, AZN: 1.7, BAM: 1.7, BBD: 2, BDT: 120,
  BHD: 0.38, BIF: 3000, BMD: 1, BND: 1.3, BOB: 8, BRL: 5.3, BSD: 1, BTN: 90, BWP: 13, BYN: 3, BZD: 2, CAD: 1.4,
  CDF: 2400, CHF: 0.8, CLP: 930, CNY: 7, COP: 3800, CRC: 500, CUP: 120, CVE: 95, CZK: 21, DJF: 180, DKK: 6.5, DOP: 60,
  DZD: 130, EGP: 50, ERN: 15, ETB: 150, EUR: 0.87, FJD: 2.2, FKP: 0.75, GBP: 0.75, GEL: 2.7, GHS: 11, GIP: 0.75,
  GMD: 73, GNF: 8700, GTQ: 7.7, GYD: 210, HKD: 7.8, HNL: 26, HTG: 130, HUF: 330, IDR: 17000, ILS: 3.2, INR: 90,
  IQD: 1300, IRR: 500000, ISK: 125, JMD: 160, JOD: 0.71, JPY: 155, KES: 130, KGS: 87, KHR: 4000, KMF: 430, KPW: 900,
  KRW: 1400, KWD: 0.31, KYD: 0.83, KZT: 500, LAK: 22000, LBP: 90000, LKR: 310, LRD: 180, LSL: 17, LYD: 6, MAD: 9.3,
  MDL: 17, MGA: 4400, MKD: 53, MMK: 3000, MNT: 3600, MOP: 8, MRU: 40, MUR: 46, MVR: 15, MWK: 1700, MXN: 18, MYR: 4.1,
  MZN: 64, NAD: 17, NGN: 1400, NIO: 37, NOK: 10, NPR: 145, NZD: 1.7, OMR: 0.38, PAB: 1, PEN: 3.5, PGK: 4.3, PHP: 60,
  PKR: 280, PLN: 3.7, PYG: 6800, QAR: 3.6, RON: 4.4, RSD: 100, RUB: 80, RWF: 1450, SAR: 3.8, SBD: 8, SCR: 14, SDG: 2000,
  SEK: 9.5, SGD: 1.3, SHP: 0.75, SLE: 23, SOS: 570, SRD: 38, SSP: 4600, STN: 21, SYP: 1000, SZL: 17, THB: 33, TJS: 9.4,
  TMT: 3.5, TND: 2.9, TOP: 2.4, TRY: 44, TTD: 6.8, TWD: 31, TZS: 2600, UAH: 43, UGX: 3700, USD: 1, UYU: 40, UZS: 12000,
  VES: 400, VND: 26000, VUV: 120, WST: 2.7, XAF: 570, XCD: 2.7, XCG: 1.8, XOF: 570, XPF: 104, YER: 240, ZAR: 17,
  ZMW: 21, ZWG: 26,
};

/** From this many units to the dollar, everyday prices are whole numbers. */
export const WHOLE_PRICES_FROM = 15;

/** In US dollars. Outside `least` to `most` a price is absurd. Under `usual`, "one twenty" is more likely 120. */
export const PRICE_RANGES = {
  snack: { least: 0.04, usual: 0, most: 150 },
  dish: { least: 0.08, usual: 1.5, most: 400 },
  meal: { least: 0.2, usual: 4, most: 3000 },
  groceries: { least: 0.04, usual: 0, most: 5000 },
  fare: { least: 0.03, usual: 0, most: 600 },
  ride: { least: 0.15, usual: 3.5, most: 900 },
  journey: { least: 0.08, usual: 2, most: 12_000 },
  vehicle: { least: 0.7, usual: 10, most: 30_000 },
  flight: { least: 6, usual: 20, most: 200_000 },
  bed: { least: 1.5, usual: 10, most: 20_000 },
  stay: { least: 3, usual: 20, most: 60_000 },
  trinket: { least: 0.03, usual: 0, most: 400 },
  goods: { least: 0.15, usual: 4, most: 12_000 },
  supplies: { least: 0.04, usual: 0, most: 50_000 },
  entry: { least: 0.08, usual: 2.5, most: 3000 },
  outing: { least: 0.7, usual: 10, most: 60_000 },
  small: { least: 0.015, usual: 0, most: 2000 },
  any: { least: 0.015, usual: 0, most: 100_000 },
};

export type PriceRange = keyof typeof PRICE_RANGES;

/** In US dollars. Above this, one such thing is dear enough that "fifty" was more likely "fifteen". */
export const DEAR_FROM: Partial<Record<PriceRange, number>> = { snack: 25, dish: 45, fare: 35, trinket: 55 };

/** In US dollars. Few such things cost more, so a dictated "950" may well have been "nine fifty". */
export const RARE_FROM: Partial<Record<PriceRange, number>> = {
  ...{ snack: 100, dish: 100, fare: 100, trinket: 100, small: 300, ride: 300, entry: 400 },
  ...{ meal: 600, groceries: 600, goods: 600, journey: 900, bed: 1500 },
};
