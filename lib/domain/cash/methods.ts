import { CASH_METHOD_ID } from '@/lib/constants/seeds';
import type { PaymentMethod } from '@/types/lists';

// Only words that say whose or which cash it is: "Cash App" and "Blue Cash" are not notes and coins.
const PLAIN_WORD =
  /^(cash|team|fund|petty|church|group|common|shared|trip|travel|local|pocket|personal|my|our|own|the|\S+['’]s)$/i;
const CURRENCY_CODE = /^(?!APP)[A-Z]{3}$/;

/** "Team cash", "Ben’s cash", "Cash (USD)". */
export function namesCash(name: string): boolean {
  const words = name.split(/[\s(),:/-]+/).filter(Boolean);
  return (
    words.some((word) => word.toLowerCase() === 'cash') &&
    words.every((word) => PLAIN_WORD.test(word) || CURRENCY_CODE.test(word))
  );
}

/** A method that has never been marked either way goes by its name. */
export const isCashMethod = ({ id, name = '', isCash }: Partial<PaymentMethod>): boolean =>
  isCash ?? (id === CASH_METHOD_ID || namesCash(name));
