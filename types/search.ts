import type { CurrencyCode, Id, Money } from './basics';
import type { Total } from './expense';

/** An expense in the form in which it is matched and summed. Its texts are folded. */
export interface Searchable {
  id: Id;
  /** Its item, note, place and people. */
  written: string;
  spoken: string;
  /** As paid, and as converted. */
  figures: Money[];
  home: CurrencyCode;
  /** Its own currency while it has no rate. */
  unconvertedIn: CurrencyCode | null;
  /** What it adds to a total, in thousandths: below zero for a refund. */
  counted: bigint;
}

export interface HomeTotal {
  home: CurrencyCode;
  total: Total;
}

export interface Found {
  /** The latest trip's first, and newest first within a trip. */
  ids: Id[];
  /** One for each home currency, since there is no one rate between them. */
  totals: HomeTotal[];
}
