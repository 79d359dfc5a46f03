import Big from 'big.js';
import type { Decimal } from '@/types/basics';
import type { SqlValue } from '@/types/database';

export interface Codec<Value> {
  encode(value: Value): SqlValue;
  decode(stored: never): Value;
}

export interface Table<Item> {
  /** Every field but the id, in the groups that are stamped, and so merged, together. */
  groups: Record<string, (keyof Item & string)[]>;
  /** The SQL condition on which `get` and `list` give a record, when some are only kept for sync. */
  listed?: string;
  codecs?: { [Field in keyof Item]?: Codec<NonNullable<Item[Field]>> };
}

/** Whole thousandths, so that SQL can add money exactly. Fifteen digits fit a JavaScript number. */
export const thousandths: Codec<Decimal> = {
  encode: (amount) => new Big(amount).times(1000).toNumber(),
  decode: (stored: number | string) => new Big(stored).times('0.001').toFixed(),
};

export const flag: Codec<boolean> = { encode: Number, decode: Boolean };

export const json = <Value>(): Codec<Value> => ({
  encode: (value) => JSON.stringify(value),
  decode: (stored: string) => JSON.parse(stored) as Value,
});
