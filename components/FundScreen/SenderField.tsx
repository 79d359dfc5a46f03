import { TextField, type TextFieldProps } from '@/components/Shared/Field';

export function SenderField(props: Pick<TextFieldProps, 'value' | 'error' | 'onChangeText'>) {
  return <TextField label="Sent by" placeholder="Church or organisation" autoCapitalize="words" {...props} />;
}
