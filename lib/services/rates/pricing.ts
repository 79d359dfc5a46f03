import { Refusal } from '@/lib/domain/errors';
import { ownersRatesOf } from '@/lib/domain/rates/cashRates';
import {
  convertAtOwnRate,
  convertWith,
  isCash,
  refuseTooLarge,
  type KnownRates,
  type Stored,
} from '@/lib/domain/rates/conversion';
import { dayRate, type DayRate } from '@/lib/domain/rates/dayRate';
import { fateOf } from '@/lib/domain/rates/givenRate';
import { allEntries } from '@/lib/storage/queries/lists';
import { cachedTables, nearestTable } from '@/lib/storage/queries/ratesCache';
import type { Reader } from '@/lib/storage/reader';
import type { CurrencyCode, Day } from '@/types/basics';
import type { Conversion, GivenRate, Spending } from '@/types/rates';
import type { Trip } from '@/types/trip';

export const CHANGED_MEANWHILE = 'This has been changed meanwhile. Check it and try again.';

export interface PriceRequest {
  trip: Trip;
  entry: Spending;
  /** The entry as stored, when this is an edit. */
  previous?: Stored;
  /** An own rate that the user has just given, or null for one taken away. */
  ownRate?: GivenRate | null;
}

/** Reads only as much as these entries need, which in the home currency is nothing. */
export async function knownRates(ledger: Reader, trip: Trip, entries: Spending[]): Promise<KnownRates> {
  const home = trip.homeCurrency;
  const foreign = entries.filter(({ currency }) => currency !== home);
  const days = foreign.map(({ day }) => day);
  const methods = foreign.length > 0 ? await allEntries(ledger, 'paymentMethods') : [];
  const hasCash = foreign.some((entry) => isCash(entry, methods));
  return {
    home,
    methods,
    cash: ownersRatesOf(hasCash ? await ledger.list('exchanges', trip.id) : [], home),
    tables: await cachedTables(ledger, days, [home, ...foreign.map(({ currency }) => currency)]),
  };
}

/** What an entry is worth at home, from what the device already knows. It never waits for the network. */
export async function priceEntry(
  ledger: Reader,
  { trip, entry, previous, ownRate }: PriceRequest,
): Promise<Conversion> {
  const conversion = convertWith(ownRate, entry, await knownRates(ledger, trip, [entry]), previous);
  if (!ownRate) return refuseTooLarge(conversion);
  if (fateOf(ownRate, entry, trip.homeCurrency) !== 'holds') throw new Refusal(CHANGED_MEANWHILE);
  return { ...convertAtOwnRate(entry, trip.homeCurrency, ownRate), cardFee: conversion.cardFee };
}

/** The rate on the nearest cached day. It is for showing, and never enters a total. */
export async function estimateRate(
  ledger: Reader,
  currency: CurrencyCode,
  home: CurrencyCode,
  day: Day,
): Promise<DayRate | null> {
  return dayRate((await nearestTable(ledger, day, [currency, home]))?.quotes, currency, home);
}
