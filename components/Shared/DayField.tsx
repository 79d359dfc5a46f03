import { formatDay } from '@/lib/domain/days';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import type { Day } from '@/types/basics';
import { Button } from './Button';
import { PickerField, type FieldProps } from './Field';
import { MonthCalendar } from './MonthCalendar';
import { Sheet } from './Sheet';

interface Props extends FieldProps {
  value: Day | null;
  placeholder?: string;
  /** The month to open on when there is no value. */
  near?: Day;
  onChange: (day: Day) => void;
  /** Makes the date optional. */
  onClear?: () => void;
}

export function DayField({ value, near, onChange, onClear, ...field }: Props) {
  const sheet = useSheet();
  const closeWith = (choose: () => void) => {
    choose();
    sheet.close();
  };
  const footer = onClear && value && <Button kind="plain" label="Clear date" onPress={() => closeWith(onClear)} />;
  return (
    <>
      <PickerField {...field} value={value && formatDay(value)} onPress={sheet.open} />
      <Sheet control={sheet} title={field.label} footer={footer}>
        <MonthCalendar start={value} near={near} onPick={(day) => closeWith(() => onChange(day))} />
      </Sheet>
    </>
  );
}
