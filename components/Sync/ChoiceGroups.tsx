import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { CheckRow } from '@/components/Shared/ListRow';
import { SIZE } from '@/lib/constants/theme';
import { themedStyles } from '@/lib/hooks/shared/useTheme';
import type { RestoreChoice } from '@/types/sync';

const GROUPS: [RestoreChoice['action'], { heading: string; hint: string }][] = [
  ['add', { heading: 'Add', hint: 'New cash, which can change the rate of cash expenses.' }],
  ['bringBack', { heading: 'Bring back', hint: 'Deleted on this device, and still in the file.' }],
  ['change', { heading: 'Change', hint: 'The file has a later version.' }],
  ['delete', { heading: 'Delete', hint: 'Deleted where the file was made, and still here.' }],
];

const [FIRST_ROWS, MORE_ROWS] = [5, 50];

interface Props {
  choices: RestoreChoice[];
  picked: Set<string>;
  onChange: (picked: Set<string>) => void;
}

function Group({ heading, hint, choices, picked, onChange }: Props & { heading: string; hint: string }) {
  const styles = useStyles();
  // What is ticked to begin with must be in sight before it is agreed to.
  const [shown, setShown] = useState(choices.some(({ isSuggested }) => isSuggested) ? MORE_ROWS : FIRST_ROWS);
  if (choices.length === 0) return null;
  const hasAll = choices.every(({ key }) => picked.has(key));
  const all = hasAll ? 'Clear' : `Select all ${choices.length.toLocaleString()}`;

  function pick(some: RestoreChoice[], isPicked: boolean) {
    const next = new Set(picked);
    for (const { key } of some) next[isPicked ? 'add' : 'delete'](key);
    onChange(next);
  }

  return (
    <View>
      <View style={styles.top}>
        <AppText variant="label" tone="text" role="heading" aria-level={3}>
          {heading}
        </AppText>
        {choices.length > 1 && (
          <Button
            kind="quiet"
            label={all}
            aria-label={`${all}: ${heading}`}
            style={styles.all}
            onPress={() => pick(choices, !hasAll)}
          />
        )}
      </View>
      <AppText variant="caption" style={styles.hint}>
        {hint}
      </AppText>
      {choices.slice(0, shown).map((choice) => (
        <CheckRow
          key={choice.key}
          title={choice.title}
          detail={choice.detail}
          isChecked={picked.has(choice.key)}
          onChange={(isPicked) => pick([choice], isPicked)}
        />
      ))}
      {choices.length > shown && (
        <Button
          kind="quiet"
          label={`Show ${Math.min(choices.length - shown, MORE_ROWS)} more`}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </View>
  );
}

/** What a restore could do besides adding, each to be picked or left. */
export function ChoiceGroups({ choices, ...picks }: Props) {
  return GROUPS.map(([action, words]) => (
    <Group key={action} {...words} {...picks} choices={choices.filter((choice) => choice.action === action)} />
  ));
}

const useStyles = themedStyles((colors) => ({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: SIZE.touch,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  all: { paddingHorizontal: 0 },
  hint: { marginTop: -8, paddingBottom: 8, pointerEvents: 'none' },
}));
