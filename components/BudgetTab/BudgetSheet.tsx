import { AmountField } from '@/components/Shared/AmountField';
import { Button, ButtonRow } from '@/components/Shared/Button';
import { FormSheet } from '@/components/Shared/FormSheet';
import type { Budgeted } from '@/lib/domain/budgets/budget';
import { formatAmounts } from '@/lib/domain/money/format';
import { useBudgetForm } from '@/lib/hooks/budgets/useBudgets';
import type { AnySheetControl } from '@/lib/hooks/shared/useSheet';
import type { Category } from '@/types/lists';
import type { Trip } from '@/types/trip';

/** Without a category it is the whole trip. */
export type BudgetSubject = Budgeted & { category?: Category };

export function BudgetSheet({ control, trip, line }: { control: AnySheetControl; trip: Trip; line: BudgetSubject }) {
  const { draft, save, clear } = useBudgetForm(trip, line.category?.id ?? null, line, () => control.close());
  const { typed } = line;
  const home = trip.homeCurrency;
  const origin = typed && typed.currency !== home ? ` It was set as ${formatAmounts([typed], home)}.` : '';
  const footer = (
    <ButtonRow>
      {line.typed && <Button kind="plain" label="No budget" onPress={clear} />}
      <Button label="Save" onPress={save} />
    </ButtonRow>
  );
  return (
    <FormSheet
      control={control}
      title={`${line.category?.name ?? 'Total'} budget`}
      isDirty={draft.isDirty}
      footer={footer}
    >
      <AmountField
        autoFocus
        selectTextOnFocus
        value={draft.values.amount}
        currency={home}
        hint={`For the whole trip, in ${home}.${origin}`}
        error={draft.errors.amount}
        onChangeText={(amount) => draft.set({ amount })}
        onSubmitEditing={save}
      />
    </FormSheet>
  );
}
