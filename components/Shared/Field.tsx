import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, View, type TextInput, type TextInputProps } from 'react-native';
import { FONTS } from '@/lib/constants/theme';
import { themedStyles } from '@/lib/hooks/shared/useTheme';
import { AppText } from './AppText';
import { BareInput } from './BareInput';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export interface FieldProps {
  label: string;
  error?: string | null;
  hint?: string | null;
}

/** A label over any control, with its error or hint beneath. */
export function Field({ label, error, hint, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={useStyles().field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText variant="caption" tone="bad" role="alert" aria-live="polite">
          {error}
        </AppText>
      ) : hint ? (
        <AppText variant="caption">{hint}</AppText>
      ) : null}
    </View>
  );
}

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** A button or unit at the end of the line. */
  trailing?: ReactNode;
}

// Android raises no keyboard for a field that takes the focus before its sheet's window has it.
const WINDOW_FOCUS_MS = 250;

export function TextField({ label, error, hint, trailing, style, ref, autoFocus, ...props }: TextFieldProps) {
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput);
  const [focusesLate] = useState(autoFocus && Platform.OS === 'android');
  useEffect(() => {
    if (!focusesLate) return;
    const timer = setTimeout(() => input.current?.focus(), WINDOW_FOCUS_MS);
    return () => clearTimeout(timer);
  }, [focusesLate]);
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint}>
      <View style={[styles.line, isFocused && styles.focused, !!error && styles.invalid]}>
        <BareInput
          ref={input}
          autoFocus={autoFocus && !focusesLate}
          aria-label={label}
          aria-invalid={!!error}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[styles.value, styles.input, style]}
        />
        {trailing}
      </View>
    </Field>
  );
}

interface PickerFieldProps extends FieldProps {
  value: string | null | undefined;
  placeholder?: string;
  leading?: ReactNode;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({ value, placeholder = 'Choose', leading, onPress, ...field }: PickerFieldProps) {
  const styles = useStyles();
  return (
    <Field {...field}>
      <Tappable
        aria-label={`${field.label}, ${value ?? placeholder}`}
        onPress={onPress}
        style={[styles.line, !!field.error && styles.invalid]}
      >
        {leading}
        <AppText style={[styles.value, !value && styles.placeholder]}>{value ?? placeholder}</AppText>
        <Icon name="chevron-down" size={16} tone="secondary" />
      </Tappable>
    </Field>
  );
}

/** Fields side by side, which stack on a narrow screen. */
export function FieldRow({ children }: { children: ReactNode[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {children.map((child, index) => (
        <View key={index} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 4 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 48,
    borderBottomWidth: 1,
    borderBottomColor: colors.underline,
  },
  focused: { borderBottomColor: colors.accent, boxShadow: `0 1px 0 ${colors.accent}` },
  invalid: { borderBottomColor: colors.bad },
  value: { flex: 1, minWidth: 0, color: colors.text, fontFamily: FONTS.regular, fontSize: 18 },
  input: { paddingVertical: 12, paddingHorizontal: 0 },
  placeholder: { color: colors.secondary },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 16 },
  cell: { flexGrow: 1, flexBasis: 134 },
}));
