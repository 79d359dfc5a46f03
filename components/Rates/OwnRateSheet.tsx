import { AmountField } from '@/components/Shared/AmountField';
import { AppText } from '@/components/Shared/AppText';
import { Button, IconButton } from '@/components/Shared/Button';
import { Chip, ChipRow } from '@/components/Shared/Chip';
import { TextField } from '@/components/Shared/Field';
import { FormSheet } from '@/components/Shared/FormSheet';
import { Notice } from '@/components/Shared/Notice';
import { formatMoney } from '@/lib/domain/money/format';
import { formatRate } from '@/lib/domain/rates/formatRate';
import { useOwnRateForm, type OwnRateSubject } from '@/lib/hooks/rates/useOwnRateForm';
import type { AnySheetControl } from '@/lib/hooks/shared/useSheet';
import { RateCard } from './RateCard';

interface Props extends OwnRateSubject {
  control: AnySheetControl;
  /** Says what the rate will convert, when that is more than one expense. Only a typed rate is then offered. */
  scope?: string;
}

/** Mount it only while it shows, so that each opening starts afresh. */
export function OwnRateSheet({ control, scope, ...subject }: Props) {
  const { money, home } = subject;
  const form = useOwnRateForm(subject);
  const field = { error: form.problem, onSubmitEditing: form.submit };
  const footer = <Button label="Use this rate" isBusy={form.isBusy} onPress={form.submit} />;
  return (
    <FormSheet control={control} title={`Your own ${money.currency} rate`} isDirty={form.isDirty} footer={footer}>
      {scope ? (
        <AppText tone="secondary">{scope}</AppText>
      ) : (
        <ChipRow>
          <Chip label="Type a rate" isSelected={form.source === 'typed'} onPress={() => form.setSource('typed')} />
          <Chip label="Card charge" isSelected={form.source === 'charged'} onPress={() => form.setSource('charged')} />
        </ChipRow>
      )}
      {form.source === 'charged' ? (
        <AmountField
          {...field}
          label={`Charged in ${home}`}
          hint="As on the card’s statement, with any fee."
          currency={home}
          value={form.charged}
          onChangeText={form.setCharged}
        />
      ) : (
        <TextField
          {...field}
          label={`${form.other} for 1 ${form.unit}`}
          inputMode="decimal"
          autoCorrect={false}
          selectTextOnFocus
          value={form.figure}
          onChangeText={form.setFigure}
          trailing={<IconButton kind="quiet" label="Turn the rate round" icon="swap-horizontal" onPress={form.turn} />}
        />
      )}
      {form.result && (
        <RateCard
          label={`${formatMoney(money.amount, money.currency, home)} comes to`}
          figure={formatMoney(form.result.converted, home)}
          lines={[formatRate(form.result.rate, money.currency, home)]}
        />
      )}
      <Notice tone="bad" message={form.failure} />
    </FormSheet>
  );
}
