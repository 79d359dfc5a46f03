import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { ChipRow } from '@/components/Shared/Chip';
import { TextField } from '@/components/Shared/Field';
import { toggled } from '@/lib/domain/sharing/split';
import { foldText } from '@/lib/domain/text';
import type { Id } from '@/types/basics';
import type { Person } from '@/types/people';
import { PersonChip } from './PersonChip';

const MOST_SHOWN_AT_ONCE = 24;
const SHOWN_WHEN_FOLDED = 12;

interface Props {
  people: Person[];
  checked: Id[];
  onChange: (checked: Id[]) => void;
}

/** A large team starts folded, with a field to find someone. */
export function PeopleChecklist({ people, checked, onChange }: Props) {
  const [search, setSearch] = useState('');
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isLarge = people.length > MOST_SHOWN_AT_ONCE;
  const wanted = foldText(search);
  const found = wanted ? people.filter(({ name }) => foldText(name).includes(wanted)) : people;
  const canFold = isLarge && found.length > SHOWN_WHEN_FOLDED;
  const shown = canFold && !isUnfolded ? found.slice(0, SHOWN_WHEN_FOLDED) : found;
  return (
    <View role="group" aria-label="Shared by" style={styles.list}>
      {isLarge && <TextField label="Find a person" value={search} onChangeText={setSearch} autoCorrect={false} />}
      {found.length === 0 && <AppText variant="caption">Nobody on the trip has that name.</AppText>}
      <ChipRow>
        {shown.map(({ id, name }) => (
          <PersonChip
            key={id}
            name={name}
            isChecked={checked.includes(id)}
            onPress={() => onChange(toggled(checked, id))}
          />
        ))}
        {canFold && (
          <Button
            kind="quiet"
            label={isUnfolded ? 'Show fewer' : `Show all ${found.length}`}
            onPress={() => setIsUnfolded(!isUnfolded)}
          />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 8 } });
