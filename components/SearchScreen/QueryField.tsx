import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { BareInput } from '@/components/Shared/BareInput';
import { IconButton } from '@/components/Shared/Button';
import { Icon } from '@/components/Shared/Icon';
import { useStyles } from './style';

interface Props {
  value: string;
  autoFocus: boolean;
  onChange: (query: string) => void;
}

export function QueryField({ onChange, ...props }: Props) {
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  function clear() {
    onChange('');
    input.current?.focus();
  }
  return (
    <View style={[styles.pill, isFocused && styles.focused]}>
      <Icon name="search" size={18} tone="secondary" />
      <BareInput
        {...props}
        ref={input}
        aria-label="Search expenses"
        placeholder="Search"
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {props.value !== '' && <IconButton kind="quiet" label="Clear" icon="close-circle" onPress={clear} />}
    </View>
  );
}
