import { useState } from 'react';
import { toTyped } from '@/lib/domain/money/format';
import { readAmount, readNumber, type AmountReading } from '@/lib/domain/money/readAmount';
import { UNFILLED, type Split } from '@/lib/domain/sharing/split';
import type { CurrencyCode, Id } from '@/types/basics';
import type { Shares } from '@/types/people';

function readWeight(text: string): AmountReading {
  const reading = readNumber(text);
  return reading.amount && /^\d{1,6}(\.\d{1,6})?$/.test(reading.amount)
    ? reading
    : { problem: 'Use a number above zero, such as 2.' };
}

/** The text of each sharer's field. What is typed stays as typed for as long as it means the part in the form. */
export function useTypedParts(
  { shares, splitMode }: Split,
  currency: CurrencyCode,
  onChange: (shares: Shares) => void,
) {
  const [typed, setTyped] = useState<Record<Id, string>>({});
  const read = (text: string) => (splitMode === 'amounts' ? readAmount(text, currency) : readWeight(text));
  const partOf = (text: string) => read(text).amount ?? UNFILLED;

  return (personId: Id) => {
    const part = shares[personId] ?? UNFILLED;
    const own = typed[personId];
    const value = own !== undefined && partOf(own) === part ? own : part === UNFILLED ? '' : toTyped(part);
    return {
      value,
      // Nothing to say yet about an empty field, or "0." on its way to "0.50".
      error: /^\s*0?[.,]?$/.test(value) ? undefined : read(value).problem,
      onChangeText(text: string) {
        setTyped({ ...typed, [personId]: text });
        onChange({ ...shares, [personId]: partOf(text) });
      },
    };
  };
}
