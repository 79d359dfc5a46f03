import { Controller, useController, type Control } from 'react-hook-form';
import { AmountField } from '@/components/Shared/AmountField';
import { Button, ButtonRow } from '@/components/Shared/Button';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { CurrencyField } from '@/components/Shared/CurrencyField';
import { DayField } from '@/components/Shared/DayField';
import { FieldRow } from '@/components/Shared/Field';
import { FormSheet } from '@/components/Shared/FormSheet';
import { Notice } from '@/components/Shared/Notice';
import { useExchangeForm } from '@/lib/hooks/rates/useExchangeForm';
import { useServices } from '@/lib/hooks/useServices';
import { useSheet, type AnySheetControl } from '@/lib/hooks/useSheet';
import type { CurrencyCode } from '@/types/basics';
import type { Exchange, ExchangeInput } from '@/types/rates';
import type { Trip } from '@/types/trip';

interface SideProps {
  side: 'gave' | 'got';
  control: Control<ExchangeInput>;
  likely: CurrencyCode[];
}

function Side({ side, control, likely }: SideProps) {
  const amount = useController({ control, name: `${side}Amount` });
  const currency = useController({ control, name: `${side}Currency` });
  return (
    <FieldRow>
      <AmountField
        label={`I ${side}`}
        currency={currency.field.value}
        value={amount.field.value}
        onChangeText={amount.field.onChange}
        error={amount.fieldState.error?.message}
      />
      <CurrencyField
        label={side === 'gave' ? 'From currency' : 'To currency'}
        likely={likely}
        value={currency.field.value || null}
        onChange={currency.field.onChange}
        error={currency.fieldState.error?.message}
      />
    </FieldRow>
  );
}

interface Props {
  control: AnySheetControl;
  trip: Trip;
  saved: Exchange | null;
  likely: CurrencyCode[];
}

export function ExchangeSheet({ control, trip, saved, likely }: Props) {
  const { rates } = useServices();
  const form = useExchangeForm(trip, saved, likely, () => control.close());
  const deleting = useSheet();
  const footer = (
    <ButtonRow>
      {saved && <Button kind="danger" label="Delete" onPress={deleting.open} />}
      <Button label="Save" isBusy={form.isBusy} onPress={form.submit} />
    </ButtonRow>
  );
  return (
    <FormSheet
      control={control}
      title={saved ? 'Edit exchange' : 'New exchange'}
      isDirty={form.isDirty}
      footer={footer}
    >
      <Side side="gave" control={form.control} likely={likely} />
      <Side side="got" control={form.control} likely={likely} />
      <Notice icon="swap-horizontal" message={form.rate} />
      <Controller
        control={form.control}
        name="day"
        render={({ field }) => <DayField label="Date" value={field.value} onChange={field.onChange} />}
      />
      <Notice tone="bad" message={form.failure} />
      {saved && (
        <ConfirmSheet
          control={deleting}
          title="Delete this exchange?"
          message="Cash is converted again, at the average of the other exchanges or else at the rate of its day."
          confirmLabel="Delete exchange"
          onConfirm={() => rates.removeExchange(trip.id, saved.id)}
          onDone={() => control.close()}
        />
      )}
    </FormSheet>
  );
}
