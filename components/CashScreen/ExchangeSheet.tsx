import { Button, ButtonRow } from '@/components/Shared/Button';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { DayField } from '@/components/Shared/DayField';
import { FormSheet } from '@/components/Shared/FormSheet';
import { Notice } from '@/components/Shared/Notice';
import { describeExchangeDeletion } from '@/lib/domain/entry/recorded';
import { useExchangeForm, type ExchangeSubject } from '@/lib/hooks/cash/useExchangeForm';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useSheet, type AnySheetControl } from '@/lib/hooks/shared/useSheet';
import type { TripCash } from '@/lib/storage/queries/cash';
import type { Trip } from '@/types/trip';
import { ExchangeSides, OwnerField, WithdrawalFields } from './ExchangeFields';

interface Props {
  control: AnySheetControl;
  trip: Trip;
  cash: TripCash;
  subject: ExchangeSubject;
}

export function ExchangeSheet({ control, trip, cash, subject }: Props) {
  const { rates } = useServices();
  const form = useExchangeForm(trip, cash, subject, () => control.close());
  const { draft, saved, save } = form;
  const { isWithdrawal, day } = draft.values;
  const noun = isWithdrawal ? 'withdrawal' : 'exchange';
  const deleting = useSheet();
  const footer = (
    <>
      <Notice tone="bad" message={save.error} />
      <ButtonRow>
        {saved && <Button kind="danger" label="Delete" onPress={deleting.open} />}
        <Button label="Save" isBusy={save.isBusy} onPress={save.run} />
      </ButtonRow>
    </>
  );
  return (
    <FormSheet control={control} title={`${saved ? 'Edit' : 'New'} ${noun}`} isDirty={draft.isDirty} footer={footer}>
      {(cash.hasFund || cash.people.length > 0) && <OwnerField trip={trip} hasFund={cash.hasFund} form={form} />}
      {isWithdrawal ? <WithdrawalFields form={form} /> : <ExchangeSides form={form} />}
      <Notice icon="swap-horizontal" message={form.rate} />
      <DayField label="Date" value={day} onChange={(chosen) => draft.set({ day: chosen })} />
      <Notice tone="warning" message={form.effectOfSaving} />
      {saved && (
        <ConfirmSheet
          control={deleting}
          {...describeExchangeDeletion(saved, trip.homeCurrency, form.effectOfDeleting)}
          confirmLabel={`Delete ${noun}`}
          onConfirm={() => rates.removeExchange(trip.id, saved.id)}
          onDone={() => control.close()}
        />
      )}
    </FormSheet>
  );
}
