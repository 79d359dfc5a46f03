import { View } from 'react-native';
import { PhotoStrip } from '@/components/Photos/PhotoStrip';
import { PlaceField } from '@/components/Place/PlaceField';
import { ConversionPanel } from '@/components/Rates/ConversionPanel';
import { OwnRateNotice } from '@/components/Rates/OwnRateNotice';
import { AmountField } from '@/components/Shared/AmountField';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { CurrencyField } from '@/components/Shared/CurrencyField';
import { DayField } from '@/components/Shared/DayField';
import { Field, FieldRow, TextField } from '@/components/Shared/Field';
import { IconTile } from '@/components/Shared/Icon';
import { CheckRow } from '@/components/Shared/ListRow';
import { Notice } from '@/components/Shared/Notice';
import { OptionField } from '@/components/Shared/OptionField';
import { TimeField } from '@/components/Shared/TimeField';
import { SharingFields } from '@/components/Sharing/SharingFields';
import { momentOn, moveToDay, timeOf } from '@/lib/domain/days';
import type { ExpenseForm } from '@/lib/hooks/expenses/useExpenseForm';
import type { Expense } from '@/types/expense';
import type { GivenRate } from '@/types/rates';
import type { Trip } from '@/types/trip';
import { CountryRow } from './CountryRow';
import { ExpenseOfRefund, RefundOffer, RefundsOfExpense } from './RefundLinks';
import { SpreadFields } from './SpreadFields';
import { styles } from './style';

interface Props {
  trip: Trip;
  expense?: Expense;
  /** The expense that a new refund is for. */
  refunded?: Expense;
  form: ExpenseForm;
}

export function ExpenseFields({ trip, expense, refunded, form }: Props) {
  const { amount, categories, methods, likelyCurrencies, sharing } = form;
  const { values, errors, set } = form.draft;
  const { kind, currency, moment, ownRate, paymentMethodId } = values;
  const setOwnRate = (given: GivenRate | null) => set({ ownRate: given });
  return (
    <View style={styles.fields}>
      {refunded && <RefundOffer expenseId={refunded.id} onTake={set} />}
      {expense?.refundOf && <ExpenseOfRefund expenseId={expense.refundOf} />}
      <TextField
        label="Item"
        placeholder="What was it for?"
        autoFocus={!expense && !refunded}
        value={values.item}
        error={errors.item}
        onChangeText={(item) => set({ item })}
      />
      <View style={styles.money}>
        <View style={styles.amount}>
          <AmountField
            placeholder="0"
            autoFocus={Boolean(refunded)}
            value={values.amount}
            currency={currency}
            error={errors.amount}
            onChangeText={(typed) => set({ amount: typed })}
          />
        </View>
        <View style={styles.currency}>
          <CurrencyField
            label="Currency"
            value={currency}
            likely={likelyCurrencies}
            onChange={(code) => set({ currency: code })}
          />
        </View>
      </View>
      {ownRate && (
        <OwnRateNotice
          given={ownRate}
          money={{ amount, currency }}
          home={trip.homeCurrency}
          error={errors.ownRate}
          onChange={setOwnRate}
        />
      )}
      <ConversionPanel
        trip={trip}
        entry={{
          amount,
          currency,
          day: moment.day,
          paymentMethodId,
          payerId: sharing.value.payerId,
          kind: values.kind,
        }}
        saved={expense}
        ownRate={ownRate}
        onOwnRate={setOwnRate}
      />
      <FieldRow>
        <OptionField
          label="Category"
          options={categories.map((category) => ({ ...category, leading: <IconTile {...category} /> }))}
          value={values.categoryId}
          onChange={(categoryId) => set({ categoryId })}
        />
        <OptionField
          label="Payment"
          options={methods}
          value={paymentMethodId}
          onChange={(id) => set({ paymentMethodId: id })}
        />
      </FieldRow>
      <FieldRow>
        <DayField label="Date" value={moment.day} onChange={(day) => set({ moment: moveToDay(moment, day) })} />
        <TimeField
          label="Time"
          value={timeOf(moment)}
          onChange={(time) => set({ moment: momentOn(moment.day, time, moment.utcOffset) })}
        />
      </FieldRow>
      {!expense && !refunded && (
        <CheckRow
          icon="arrow-undo-outline"
          title="This is a refund"
          detail={kind === 'refund' ? 'Money that came back. It is taken off every total.' : undefined}
          isChecked={kind === 'refund'}
          onChange={(isChecked) => set({ kind: isChecked ? 'refund' : 'expense' })}
        />
      )}
      {expense?.kind === 'expense' && <RefundsOfExpense expense={expense} />}
      {sharing.notice && (
        <Notice tone="warning" icon="people-outline" message={sharing.notice.message}>
          <Button kind="quiet" label={sharing.notice.label} onPress={sharing.notice.onPress} />
        </Notice>
      )}
      {expense && <PhotoStrip expense={expense} />}
      <SharingFields
        trip={trip}
        amount={amount}
        currency={currency}
        day={moment.day}
        payerLabel={kind === 'refund' ? 'Refunded to' : undefined}
        value={sharing.value}
        error={errors.sharing}
        onChange={sharing.choose}
      />
      {kind === 'expense' && <PlaceField trip={trip} value={values.place} onChange={(place) => set({ place })} />}
      <Notice tone="bad" message={errors.place} />
      <View>
        <CountryRow
          own={{ ...values.place, currency, country: values.country }}
          refundOf={refunded?.id ?? expense?.refundOf ?? null}
          onChange={(country) => set({ country })}
        />
        <SpreadFields
          trip={trip}
          entry={{ amount, currency, day: moment.day }}
          value={values.spread}
          error={errors.spread}
          onChange={(spread) => set({ spread })}
        />
      </View>
      <TextField
        label="Note"
        placeholder="Optional"
        multiline
        value={values.note}
        error={errors.note}
        onChangeText={(note) => set({ note })}
      />
      {expense?.transcript && (
        <Field label="You said">
          <AppText tone="secondary" selectable>{`“${expense.transcript}”`}</AppText>
        </Field>
      )}
    </View>
  );
}
