import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FONTS } from '@/lib/constants/theme';
import { useTheme } from '@/lib/hooks/shared/useTheme';

/** A text input in the theme's type and colours. Whatever frames it has to show the focus. */
export function BareInput({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  const colors = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      selectionColor={colors.accent}
      keyboardAppearance={colors.scheme}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, fontFamily: FONTS.regular, outlineWidth: 0, outlineStyle: 'solid' },
});
