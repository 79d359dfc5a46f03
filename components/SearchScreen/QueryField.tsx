import { useRef } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '@/components/Shared/Button';
import { Icon } from '@/components/Shared/Icon';
import { useTheme } from '@/lib/hooks/useTheme';
import { useStyles } from './style';

interface Props {
  value: string;
  autoFocus: boolean;
  onChange: (query: string) => void;
}

export function QueryField({ onChange, ...props }: Props) {
  const styles = useStyles();
  const colors = useTheme();
  const input = useRef<TextInput>(null);
  function clear() {
    onChange('');
    input.current?.focus();
  }
  return (
    <View style={styles.pill}>
      <Icon name="search" size={18} tone="secondary" />
      <TextInput
        {...props}
        ref={input}
        aria-label="Search expenses"
        placeholder="Search"
        placeholderTextColor={colors.secondary}
        selectionColor={colors.accent}
        keyboardAppearance={colors.scheme}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={onChange}
        style={styles.input}
      />
      {props.value !== '' && <IconButton kind="quiet" label="Clear" icon="close-circle" onPress={clear} />}
    </View>
  );
}
