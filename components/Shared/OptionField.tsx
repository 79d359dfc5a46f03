import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSheet, type AnySheetControl } from '@/lib/hooks/shared/useSheet';
import { PickerField, type FieldProps } from './Field';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface Option<Value> {
  id: Value;
  name: string;
  detail?: string;
  leading?: ReactNode;
}

interface Choice<Value> {
  options: Option<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
}

export function OptionRow<Value>(props: { option: Option<Value>; isSelected: boolean; onPress: () => void }) {
  const { option, ...choice } = props;
  const tick = choice.isSelected ? <Icon name="checkmark" tone="accentText" /> : null;
  return <ListRow title={option.name} detail={option.detail} leading={option.leading} trailing={tick} {...choice} />;
}

/** A short list that closes as soon as the user chooses. */
export function OptionSheet<Value>(props: Choice<Value> & { control: AnySheetControl; title: string }) {
  const { control, title, options, value, onChange } = props;
  return (
    <Sheet control={control} title={title}>
      <View>
        {options.map((option) => (
          <OptionRow
            key={String(option.id)}
            option={option}
            isSelected={option.id === value}
            onPress={() => {
              onChange(option.id);
              control.close();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function OptionField<Value>({ options, value, onChange, ...field }: Choice<Value> & FieldProps) {
  const sheet = useSheet();
  return (
    <>
      <PickerField {...field} value={options.find(({ id }) => id === value)?.name} onPress={sheet.open} />
      <OptionSheet control={sheet} title={field.label} options={options} value={value} onChange={onChange} />
    </>
  );
}
