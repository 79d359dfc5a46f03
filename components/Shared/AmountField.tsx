import { useState } from 'react';
import { Platform } from 'react-native';
import { formatMoney } from '@/lib/domain/money/format';
import { readAmount, restingAmount } from '@/lib/domain/money/readAmount';
import type { CurrencyCode } from '@/types/basics';
import { IconButton } from './Button';
import { TextField, type TextFieldProps } from './Field';

interface Props extends Omit<TextFieldProps, 'label' | 'onFocus' | 'onBlur'> {
  label?: string;
  /** The text as typed. Read it with `readAmount`. */
  value: string;
  currency: CurrencyCode;
}

// In a browser the key would take the focus from the field, and so vanish before it is pressed.
const LEAVES_FOCUS = Platform.select({
  web: { tabIndex: -1 as const, onMouseDown: (event: Event) => event.preventDefault() },
});

/** Tab selects a field's text, and new text drops that: what is typed next would join the old figure. */
function showAtOnce(field: HTMLInputElement, text: string) {
  if (field.value === text) return;
  field.value = text;
  const isClicked = field.matches(':active');
  if (!isClicked) field.select();
}

/** Takes sums, shows the value that it understood whenever the text is more than plain digits, and groups it at rest. */
export function AmountField({ label = 'Amount', value, currency, hint, trailing, ...props }: Props) {
  const [isEditing, setIsEditing] = useState(Boolean(props.autoFocus));
  const { amount } = readAmount(value, currency, { allowZero: true });
  const understood = amount !== undefined && /\D/.test(value.trim()) && `Read as ${formatMoney(amount, currency)}`;
  const addTerm = () => props.onChangeText?.(`${value}+`);
  return (
    <TextField
      label={label}
      value={isEditing ? value : restingAmount(value, currency)}
      hint={understood || hint}
      inputMode="decimal"
      autoCorrect={false}
      onFocus={({ target }) => {
        if (Platform.OS === 'web') showAtOnce(target as unknown as HTMLInputElement, value);
        setIsEditing(true);
      }}
      onBlur={() => setIsEditing(false)}
      trailing={
        <>
          {/* A phone's number pad has no plus key. */}
          {isEditing && value !== '' && (
            <IconButton
              kind="quiet"
              label="Plus"
              icon="add-circle-outline"
              onPress={() => amount !== undefined && addTerm()}
              {...LEAVES_FOCUS}
            />
          )}
          {trailing}
        </>
      }
      {...props}
    />
  );
}
