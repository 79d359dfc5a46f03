import { useController, useWatch, type Control } from 'react-hook-form';
import { AmountField } from '@/components/Shared/AmountField';
import { AppText } from '@/components/Shared/AppText';
import { Chip, ChipRow } from '@/components/Shared/Chip';
import { CurrencyField } from '@/components/Shared/CurrencyField';
import { DayField } from '@/components/Shared/DayField';
import { FieldRow, TextField } from '@/components/Shared/Field';
import { OptionField } from '@/components/Shared/OptionField';
import { hasGiver, hasTaker, type HandoverValues } from '@/lib/domain/settlement/forms';
import type { HandoverKind } from '@/lib/domain/settlement/handovers';
import type { CurrencyCode } from '@/types/basics';
import type { Person } from '@/types/people';
import { Givers } from './Givers';

const KINDS: { kind: HandoverKind; label: string; meaning: string }[] = [
  { kind: 'contribution', label: 'Into the fund', meaning: 'Someone puts their own money into the team fund.' },
  {
    kind: 'gift',
    label: 'Gift to the fund',
    meaning: 'Money from outside, such as a grant. It lowers the cost of what the fund pays for.',
  },
  { kind: 'repayment', label: 'Repayment', meaning: 'One person gives money to another.' },
  {
    kind: 'refund',
    label: 'Out of the fund',
    meaning: 'The fund gives money to someone. What it buys is an expense instead.',
  },
];

interface Props {
  control: Control<HandoverValues>;
  people: Person[];
  home: CurrencyCode;
  isNew: boolean;
  onKind: (kind: HandoverKind) => void;
}

function useField<Name extends keyof HandoverValues>(control: Props['control'], name: Name) {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, error: fieldState.error?.message, onChange: field.onChange };
}

export function HandoverFields({ control, people, home, isNew, onKind }: Props) {
  const kind = useWatch({ control, name: 'kind' });
  const givers = useField(control, 'giverIds');
  const taker = useField(control, 'takerId');
  const currency = useField(control, 'currency');
  const day = useField(control, 'day');
  const { onChange: typeAmount, ...amount } = useField(control, 'amount');
  const { onChange: typeNote, ...note } = useField(control, 'note');
  const giverCount = hasGiver(kind) ? givers.value.length : 1;
  return (
    <>
      <ChipRow>
        {KINDS.map((each) => (
          <Chip key={each.kind} label={each.label} isSelected={each.kind === kind} onPress={() => onKind(each.kind)} />
        ))}
      </ChipRow>
      <AppText variant="caption">{KINDS.find((each) => each.kind === kind)?.meaning}</AppText>
      <FieldRow>
        <AmountField
          {...amount}
          label={giverCount > 1 ? 'Amount each' : 'Amount'}
          currency={currency.value}
          onChangeText={typeAmount}
        />
        <CurrencyField {...currency} label="Currency" likely={[home]} />
      </FieldRow>
      {isNew && kind === 'contribution' ? (
        <Givers {...givers} people={people} />
      ) : (
        hasGiver(kind) && (
          <OptionField
            label="From"
            options={people}
            value={givers.value[0]}
            error={givers.error}
            onChange={(id) => givers.onChange([id])}
          />
        )
      )}
      {hasTaker(kind) && <OptionField {...taker} label="To" options={people} />}
      <FieldRow>
        <DayField {...day} label="Date" />
        <TextField
          {...note}
          label={kind === 'gift' ? 'Given by' : 'Note'}
          placeholder="Optional"
          onChangeText={typeNote}
        />
      </FieldRow>
    </>
  );
}
