import type { CurrencyCode } from '@/types/basics';
import type { Phrases } from './grammar';

// CLDR supplies every currency's English name, plural and symbol. This file adds what people say besides.

/** Other spellings, slang and signs for a unit, by its name in CLDR. They cover every currency with that unit. */
export const UNIT_SPELLINGS: Record<string, Phrases> = {
  dollar: 'buck, bucks, bux, $, dolar, dolares, dollers',
  pound: '£',
  rupee: 'rs, ₨, rupies, /-',
  shilling: 'bob, sh, shs, shilingi, /=, /-',
  franc: 'fr, frs, franken',
  dirham: 'dh, dhs',
  peso: 'piso',
};

/** Words that a set of currencies answers to, where CLDR's names do not group them. */
export const FAMILIES: [Phrases, CurrencyCode[]][] = [
  ['krone, kroner, krona, kronor, kronur, kronas, krones, kroners, kronors, kr', ['DKK', 'NOK', 'SEK', 'ISK']],
  ['crown, crowns', ['CZK', 'DKK', 'NOK', 'SEK', 'ISK']],
  ['riyal, riyals, rial, rials', ['SAR', 'QAR', 'OMR', 'YER', 'IRR']],
  ['lira, liras, lire', ['TRY', 'LBP', 'SYP']],
  ['¥', ['JPY', 'CNY']],
  ['cfa, cfas, cfa franc, cfa francs, francs cfa', ['XOF', 'XAF']],
  ['som, soms, soum, soums', ['UZS', 'KGS']],
  ['guilder, guilders, florin, florins', ['XCG', 'AWG']],
  ['dinar, dinars', ['MKD']],
  ['C$', ['CAD', 'NIO']],
  ['bs', ['BOB', 'VES']],
];

export const NICKNAMES: Record<CurrencyCode, Phrases> = {
  AED: 'emirati dirhams',
  ALL: 'leks, leke',
  AUD: 'AU$',
  BAM: 'convertible mark, convertible marks, marka',
  BDT: 'tk',
  BRL: 'reais, reis',
  BZD: 'BZ$',
  CHF: 'sfr',
  CNY: 'rmb, renminbi, kuai, kwai, yuans, 元',
  CRC: 'colones',
  CZK: 'korun, koruny',
  DOP: 'RD$',
  EGP: 'le',
  GBP: 'quid, quids, sterling, pound sterling, pounds sterling',
  GHS: 'ghc, ₵',
  GTQ: 'quetzales',
  HNL: 'lps, lemps',
  HTG: 'goud, gourd, gourds',
  IDR: 'rupias',
  ILS: 'nis, shekel, sheqel, sheqels, shekalim, new shekel, new shekels',
  JMD: 'J$',
  JOD: 'jd, jds',
  JPY: 'yens, 円',
  KES: 'ksh, kshs',
  KRW: '원',
  KWD: 'kd',
  LSL: 'maloti',
  MNT: 'tugrug, togrog, tugrugs',
  MZN: 'meticais, mets',
  MKD: 'denars',
  MVR: 'rufiya, rufiyas',
  MMK: 'kyat, kyats',
  NIO: 'cords',
  PEN: 'sols, S/, nuevos soles',
  PLN: 'zlotych, zlote, zloties, zl',
  PYG: 'guaranies',
  RUB: 'rouble, roubles',
  SGD: 'S$, SG$',
  THB: 'bahts, bhat',
  TRY: 'tl',
  TWD: 'nt, ntd',
  TZS: 'tsh, tshs',
  UAH: 'hryvna, hryvnas, hryvnya, grivna, grivnas',
  UGX: 'ush',
  USD: 'US$, greenbacks',
  VES: 'bolivares',
  ZAR: 'rands',
  ZWG: 'zig',
};

/** What may stand before or after a unit to say whose it is, besides CLDR's adjective and the country's name. */
export const QUALIFIERS: Record<CurrencyCode, Phrases> = {
  AED: 'emirati, emirates, dubai',
  ARS: 'argentinian, argentinean',
  AUD: 'aussie, aus, oz',
  BAM: 'bosnian, bosnia',
  BBD: 'bajan',
  BMD: 'bermudian',
  BWP: 'botswana',
  BZD: 'belizean',
  CNY: 'china',
  COP: 'columbian',
  CZK: 'czech',
  FJD: 'fiji',
  GBP: 'uk, english, gb, scottish',
  GYD: 'guyanese',
  HKD: 'hk',
  ILS: 'israeli',
  KGS: 'kyrgyzstani',
  KRW: 'korean, korea',
  KYD: 'cayman',
  KZT: 'kazakh',
  LAK: 'lao, laos',
  MMK: 'burmese',
  MOP: 'macau, macao',
  MXN: 'mex',
  NPR: 'nepali',
  NZD: 'nz, kiwi',
  PHP: 'filipino, philippines',
  SBD: 'solomon',
  SGD: 'sing, singaporean',
  TJS: 'tajik',
  TTD: 'trinidad, trinidadian, tt',
  TWD: 'taiwan, taiwanese, nt',
  USD: 'u s, american, united states, usa',
  UZS: 'uzbek',
  XAF: 'central african',
  XCD: 'ec, eastern caribbean',
  XOF: 'west african',
  XPF: 'pacific, polynesian',
};

/** Said with no unit, these still name a currency. "15 Indian" may be a meal. */
export const UNITLESS: Phrases = 'us, american, canadian, australian, aussie, nz, new zealand, sing, hk, swiss';

/** What a shared word means when the trip has none of its family. The other shared words are asked. */
export const USUAL_MEANINGS: Record<CurrencyCode, Phrases> = {
  USD: 'dollar, dollars, buck, bucks, $',
  GBP: 'pound, pounds, £',
  JPY: '¥',
  KRW: 'won, ₩',
  TRY: 'lira, liras, lire',
  RUB: 'ruble, rubles',
};

/** Currencies only where they sit by the price. */
export const EVERYDAY_WORDS: Phrases = `pound, pounds, real, won, sol, soles, rand, mark, marks, crown, crowns, dong, kip,
  som, lek, dram, drams, bob, colon, lei, tala, kina, pula, sterling, buck, gourd, gourds, cords, le, nt, ar, km, ft, db,
  cf, rf, rm, fr, sh, bs, tl, kd, jd, leone, guarani, quetzal, cordoba, afghani, balboa, kwanza, zig, taka, dobra`;

/** In lower case these are words, and a currency only on a trip that has it. So is a sign of one letter. */
export const WORDLIKE_CODES: Phrases = 'all, top, try, cup, pen, mad, gel, mop, sos, bam, rub, cop, ron, gold';

/** Signs of one letter that CLDR lacks. */
export const LETTER_SIGNS: Record<CurrencyCode, Phrases> = { NGN: 'n', PHP: 'p', MWK: 'k', ZMW: 'k', PGK: 'k' };

/** Offered first when the trip has none of a word's family. */
export const MOST_VISITED: CurrencyCode[] = [
  'USD',
  'MXN',
  'INR',
  'CHF',
  'KES',
  'AED',
  'DKK',
  'SEK',
  'NOK',
  'PHP',
  'COP',
  'TZS',
  'JOD',
  'SAR',
];

/** Hundredths and thousandths. Each is a word for the currencies whose units or codes are listed. */
export const SUBUNITS: { words: Phrases; per: number; of: string[] }[] = [
  { words: 'cent, cents, c, ¢, sense, scents', per: 100, of: ['dollar', 'EUR', 'ZAR'] },
  { words: 'euro cent, euro cents, eurocents', per: 100, of: ['EUR'] },
  { words: 'p, pence, pee', per: 100, of: ['GBP'] },
  { words: 'centime, centimes, rappen', per: 100, of: ['CHF', 'EUR', 'MAD'] },
  { words: 'centavo, centavos, centimos', per: 100, of: ['peso', 'BRL', 'GTQ', 'PEN', 'BOB'] },
  { words: 'paise, paisa', per: 100, of: ['rupee'] },
  { words: 'piastres, piasters', per: 100, of: ['EGP', 'JOD'] },
  { words: 'sen', per: 100, of: ['MYR'] },
  { words: 'satang', per: 100, of: ['THB'] },
  { words: 'groszy', per: 100, of: ['PLN'] },
  { words: 'fils', per: 1000, of: ['KWD', 'BHD', 'JOD'] },
  { words: 'baisa, baiza', per: 1000, of: ['OMR'] },
  { words: 'millimes', per: 1000, of: ['TND'] },
];

/** Where a banknote is called a fiver or a tenner. */
export const NOTE_CURRENCIES: CurrencyCode[] = ['GBP', 'EUR', 'USD', 'AUD', 'NZD', 'CAD'];

export const LOCAL_MONEY: Phrases = 'local currency, local money, the local currency';
export const PLACE_LEAD_IN: Phrases = 'to, from, to the, from the';
export const MAY_LEAD_TO_PLACE: Phrases = 'in, on, with, the, air, of';
/** In lower case, this is no country. */
export const QUALIFIER_PRONOUN = 'us';
export const CURRENCY_LEAD_IN: Phrases = 'in';
