import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import { useTheme } from '@/lib/hooks/shared/useTheme';
import { Button } from './Button';
import { PickerField } from './Field';
import { Sheet } from './Sheet';

export interface TimeFieldProps {
  label: string;
  /** HH:mm. */
  value: string;
  onChange: (time: string) => void;
}

export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const sheet = useSheet();
  const { scheme } = useTheme();
  // In UTC, so that the clock reads as it did where the money was spent, wherever the phone is now.
  const picker = {
    mode: 'time',
    value: new Date(`2000-01-01T${value}:00Z`),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;
  const open = () => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : sheet.open());
  return (
    <>
      <PickerField label={label} value={value} onPress={open} />
      <Sheet control={sheet} title={label} footer={<Button label="Done" onPress={() => sheet.close()} />}>
        <DateTimePicker {...picker} display="spinner" themeVariant={scheme} />
      </Sheet>
    </>
  );
}
