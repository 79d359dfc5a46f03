import { HomeCurrencyChange } from '@/components/Rates/HomeCurrencyChange';
import { AmountField } from '@/components/Shared/AmountField';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { CurrencyField } from '@/components/Shared/CurrencyField';
import { DayField } from '@/components/Shared/DayField';
import { FieldRow, TextField } from '@/components/Shared/Field';
import { FormSheet } from '@/components/Shared/FormSheet';
import { Notice } from '@/components/Shared/Notice';
import type { SheetControl } from '@/lib/hooks/shared/useSheet';
import { useTripForm, type TripFormSubject } from '@/lib/hooks/trips/useTripForm';

const COMMON_HOME_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'KRW', 'JPY'];

interface Props {
  control: SheetControl<TripFormSubject>;
  onSaved?: () => void;
}

export function TripForm(props: Props) {
  return props.control.subject ? <OpenTripForm {...props} subject={props.control.subject} /> : null;
}

function OpenTripForm({ control, subject, onSaved }: Props & { subject: TripFormSubject }) {
  const finish = () => control.close(onSaved);
  const { trip, draft, save, budgetCurrency, homeChange, finishHomeChange, cancelHomeChange } = useTripForm(
    subject,
    finish,
  );
  const { values, errors, set } = draft;
  const footer = (
    <>
      <Notice tone="bad" message={save.error} />
      <Button label="Save" isBusy={save.isBusy} onPress={save.run} />
    </>
  );
  return (
    <FormSheet
      control={control}
      title={homeChange ? 'Change the home currency?' : trip ? 'Edit trip' : 'New trip'}
      isDirty={draft.isDirty}
      footer={!homeChange && footer}
    >
      {trip && homeChange ? (
        <HomeCurrencyChange trip={trip} input={homeChange} onChanged={finishHomeChange} onCancel={cancelHomeChange} />
      ) : (
        <>
          <TextField
            label="Trip name"
            placeholder="Where to?"
            autoFocus={!trip}
            autoCapitalize="words"
            value={values.name}
            error={errors.name}
            onChangeText={(name) => set({ name })}
          />
          <FieldRow>
            <DayField label="Start" value={values.startDate} onChange={(startDate) => set({ startDate })} />
            <DayField
              label="End"
              placeholder="Optional"
              value={values.endDate}
              near={values.startDate}
              error={errors.endDate}
              onChange={(endDate) => set({ endDate })}
              onClear={() => set({ endDate: null })}
            />
          </FieldRow>
          <CurrencyField
            label="Home currency"
            hint="Totals, budgets and shares are kept in this currency."
            showsName
            value={values.homeCurrency}
            likely={COMMON_HOME_CURRENCIES}
            onChange={(homeCurrency) => set({ homeCurrency })}
          />
          <AmountField
            label="Total budget"
            placeholder="Optional"
            hint={values.budget && !values.endDate ? 'With an end date, it gives a daily allowance.' : null}
            trailing={values.budget !== '' && <AppText tone="secondary">{budgetCurrency}</AppText>}
            value={values.budget}
            currency={budgetCurrency}
            error={errors.budget}
            onChangeText={(budget) => set({ budget })}
          />
        </>
      )}
    </FormSheet>
  );
}
