import { useState } from 'react';
import { AppText } from './AppText';
import { TextField } from './Field';
import { List } from './List';
import { OptionRow, type Option } from './OptionField';

interface Props {
  label: string;
  whenEmpty: string;
  search: (typed: string) => Option<string>[];
  value: string | null;
  onChange: (value: string) => void;
}

/** A long list under a search field, for a tall sheet. Enter takes the first match. */
export function SearchedOptions({ label, whenEmpty, search, value, onChange }: Props) {
  const [typed, setTyped] = useState('');
  const found = search(typed);
  return (
    <>
      <TextField
        label={label}
        placeholder="Name or code"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => typed.trim() && found[0] && onChange(found[0].id)}
        autoCorrect={false}
        autoCapitalize="none"
      />
      <List
        key={typed}
        data={found}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<AppText tone="secondary">{whenEmpty}</AppText>}
        renderItem={({ item }) => (
          <OptionRow option={item} isSelected={item.id === value} onPress={() => onChange(item.id)} />
        )}
      />
    </>
  );
}
