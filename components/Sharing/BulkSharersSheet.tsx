import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Shared/Button';
import { Field } from '@/components/Shared/Field';
import { ListRow } from '@/components/Shared/ListRow';
import { Sheet } from '@/components/Shared/Sheet';
import { countOf } from '@/lib/domain/text';
import type { AnySheetControl } from '@/lib/hooks/shared/useSheet';
import type { Id } from '@/types/basics';
import type { Person } from '@/types/people';
import { PeopleChecklist } from './PeopleChecklist';

interface Props {
  control: AnySheetControl;
  title: string;
  people: Person[];
  onChoose: (sharers: Id[] | 'everyone') => void;
}

export function BulkSharersSheet({ control, title, people, onChoose }: Props) {
  const [checked, setChecked] = useState<Id[]>([]);
  const choose = (sharers: Id[] | 'everyone') => control.close(() => onChoose(sharers));
  const label =
    checked.length === 0 ? 'Share equally' : `Share equally: ${countOf(checked.length, 'person', 'people')}`;
  return (
    <Sheet
      control={control}
      title={title}
      footer={<Button label={label} disabled={checked.length === 0} onPress={() => choose(checked)} />}
    >
      <View>
        <ListRow
          icon="people-outline"
          title="Everyone"
          detail="Whoever was on the trip on each day"
          onPress={() => choose('everyone')}
        />
        <ListRow
          icon="remove-circle-outline"
          title="Nobody"
          detail="Leave them unassigned"
          onPress={() => choose([])}
        />
      </View>
      <Field label="Or only these people">
        <PeopleChecklist people={people} checked={checked} onChange={setChecked} />
      </Field>
    </Sheet>
  );
}
