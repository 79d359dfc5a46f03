import { AmountField } from '@/components/Shared/AmountField';
import { CurrencyField } from '@/components/Shared/CurrencyField';
import { FieldRow } from '@/components/Shared/Field';
import { OptionField } from '@/components/Shared/OptionField';
import { usePayerOptions } from '@/components/Sharing/PayerPicker';
import { hasOtherSide } from '@/lib/domain/cash/exchangeForm';
import type { ExchangeForm } from '@/lib/hooks/cash/useExchangeForm';
import type { Trip } from '@/types/trip';

interface SideProps {
  side: 'gave' | 'got';
  labels: [amount: string, currency: string];
  form: ExchangeForm;
}

function Side({ side, labels, form: { draft, likely } }: SideProps) {
  const { values, errors, set } = draft;
  const [amount, currency] = [`${side}Amount`, `${side}Currency`] as const;
  return (
    <FieldRow>
      <AmountField
        label={labels[0]}
        currency={values[currency]}
        value={values[amount]}
        onChangeText={(text) => set({ [amount]: text })}
        error={errors[amount]}
      />
      <CurrencyField
        label={labels[1]}
        likely={likely}
        value={values[currency] || null}
        onChange={(code) => set({ [currency]: code })}
        error={errors[currency]}
      />
    </FieldRow>
  );
}

export function OwnerField({ trip, hasFund, form }: { trip: Trip; hasFund: boolean; form: ExchangeForm }) {
  const { values, errors, set } = form.draft;
  const named = usePayerOptions(trip, values.ownerId).filter(({ id }) => id !== null);
  // Where the user is not one of the people, their cash has no name.
  const isNameless = !hasFund && (trip.mePersonId === null || values.ownerId === null);
  return (
    <OptionField
      label="Whose money"
      options={isNameless ? [{ id: null, name: 'Mine' }, ...named] : named}
      value={values.ownerId}
      error={errors.ownerId}
      onChange={(ownerId) => set({ ownerId })}
    />
  );
}

export function ExchangeSides({ form }: { form: ExchangeForm }) {
  return (
    <>
      <Side side="gave" labels={['I gave', 'From currency']} form={form} />
      <Side side="got" labels={['I got', 'To currency']} form={form} />
    </>
  );
}

export function WithdrawalFields({ form }: { form: ExchangeForm }) {
  const { values, errors, set } = form.draft;
  const hasFee = values.fee.trim() !== '';
  return (
    <>
      <Side side="got" labels={['I withdrew', 'Currency']} form={form} />
      {!form.saved && (
        <AmountField
          label={values.gotCurrency ? `Fee, in ${values.gotCurrency}` : 'Fee'}
          placeholder="None"
          hint={hasFee ? 'Saved as an expense. It does not come off the cash.' : undefined}
          currency={values.gotCurrency}
          value={values.fee}
          error={errors.fee}
          onChangeText={(fee) => set({ fee })}
        />
      )}
      {hasFee && form.cards.length > 1 && (
        <OptionField
          label="Fee paid with"
          options={form.cards}
          value={values.feeMethodId}
          onChange={(feeMethodId) => set({ feeMethodId })}
        />
      )}
      {hasOtherSide(values) && (
        <AmountField
          label={`Cost on the statement, in ${values.gaveCurrency}`}
          placeholder="Not known yet"
          hint="Without the fee. Until you add it, the day’s rate counts."
          currency={values.gaveCurrency}
          value={values.gaveAmount}
          error={errors.gaveAmount}
          onChangeText={(gaveAmount) => set({ gaveAmount })}
        />
      )}
    </>
  );
}
