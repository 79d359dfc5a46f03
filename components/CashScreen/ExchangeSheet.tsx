import { AmountField } from '@/components/Shared/AmountField';
import { Button, ButtonRow } from '@/components/Shared/Button';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { CurrencyField } from '@/components/Shared/CurrencyField';
import { DayField } from '@/components/Shared/DayField';
import { FieldRow } from '@/components/Shared/Field';
import { FormSheet } from '@/components/Shared/FormSheet';
import { Notice } from '@/components/Shared/Notice';
import { useExchangeForm, type ExchangeDraft } from '@/lib/hooks/rates/useExchangeForm';
import { useServices } from '@/lib/hooks/useServices';
import { useSheet, type AnySheetControl } from '@/lib/hooks/useSheet';
import type { CurrencyCode } from '@/types/basics';
import type { Exchange } from '@/types/rates';
import type { Trip } from '@/types/trip';

interface SideProps {
  side: 'gave' | 'got';
  draft: ExchangeDraft;
  likely: CurrencyCode[];
}

function Side({ side, draft: { values, errors, set }, likely }: SideProps) {
  const [amount, currency] = [`${side}Amount`, `${side}Currency`] as const;
  return (
    <FieldRow>
      <AmountField
        label={`I ${side}`}
        currency={values[currency]}
        value={values[amount]}
        onChangeText={(text) => set({ [amount]: text })}
        error={errors[amount]}
      />
      <CurrencyField
        label={side === 'gave' ? 'From currency' : 'To currency'}
        likely={likely}
        value={values[currency] || null}
        onChange={(code) => set({ [currency]: code })}
        error={errors[currency]}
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
  const { draft, save, rate, effectOfSaving, effectOfDeleting } = useExchangeForm(trip, saved, likely, () =>
    control.close(),
  );
  const deleting = useSheet();
  const footer = (
    <ButtonRow>
      {saved && <Button kind="danger" label="Delete" onPress={deleting.open} />}
      <Button label="Save" isBusy={save.isBusy} onPress={save.run} />
    </ButtonRow>
  );
  return (
    <FormSheet
      control={control}
      title={saved ? 'Edit exchange' : 'New exchange'}
      isDirty={draft.isDirty}
      footer={footer}
    >
      <Side side="gave" draft={draft} likely={likely} />
      <Side side="got" draft={draft} likely={likely} />
      <Notice icon="swap-horizontal" message={rate} />
      <DayField label="Date" value={draft.values.day} onChange={(day) => draft.set({ day })} />
      <Notice tone="warning" message={effectOfSaving} />
      <Notice tone="bad" message={save.error} />
      {saved && (
        <ConfirmSheet
          control={deleting}
          title="Delete this exchange?"
          message={effectOfDeleting ?? 'No expense changes its figure.'}
          confirmLabel="Delete exchange"
          onConfirm={() => rates.removeExchange(trip.id, saved.id)}
          onDone={() => control.close()}
        />
      )}
    </FormSheet>
  );
}
