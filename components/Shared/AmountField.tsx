import { formatMoney } from '@/lib/domain/money/format';
import { readAmount } from '@/lib/domain/money/readAmount';
import type { CurrencyCode } from '@/types/basics';
import { TextField, type TextFieldProps } from './Field';

interface Props extends Omit<TextFieldProps, 'label'> {
  label?: string;
  /** The text as typed. Read it with `readAmount`. */
  value: string;
  currency: CurrencyCode;
}

/** Shows the value that it understood whenever the text is more than plain digits. */
export function AmountField({ label = 'Amount', value, currency, hint, ...props }: Props) {
  const { amount } = readAmount(value, currency, { allowZero: true });
  const understood = amount !== undefined && /\D/.test(value.trim()) && `Read as ${formatMoney(amount, currency)}`;
  return (
    <TextField
      label={label}
      value={value}
      hint={understood || hint}
      inputMode="decimal"
      autoCorrect={false}
      {...props}
    />
  );
}
