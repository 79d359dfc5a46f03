import { EntrySheet } from '@/components/AppSettings/EntrySheet';
import { TextField } from '@/components/Shared/Field';
import { CheckRow } from '@/components/Shared/ListRow';
import { Notice } from '@/components/Shared/Notice';
import { isCashMethod } from '@/lib/domain/cash/methods';
import { toTyped } from '@/lib/domain/money/format';
import { countOf } from '@/lib/domain/text';
import { useListUsage, usePaymentMethodForm, useRepricedCount } from '@/lib/hooks/lists/useListForms';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { AnySheetControl } from '@/lib/hooks/shared/useSheet';
import type { PaymentMethod } from '@/types/lists';

interface Props {
  control: AnySheetControl;
  method: Partial<PaymentMethod>;
  methods: PaymentMethod[];
}

/** What marking a method as cash, or no longer, does to its expenses. */
function CashChange({ method }: { method: PaymentMethod }) {
  const used = useListUsage('paymentMethods', method.id)?.expenses;
  const repriced = useRepricedCount(method.id, method);
  if (!used) return null;
  const counted = `${countOf(used, 'expense')} will ${method.isCash ? '' : 'no longer '}count as cash spent.`;
  const rate = method.isCash ? 'the cash rate' : 'the day’s rate';
  const converted = repriced ? ` ${countOf(repriced, 'expense')} will be converted again, at ${rate}.` : '';
  return <Notice tone="warning" message={counted + converted} />;
}

export function MethodSheet({ control, method, methods }: Props) {
  const { lists } = useServices();
  const form = usePaymentMethodForm(method, () => control.close());
  const { values, errors, set } = form.draft;
  const entry = methods.find(({ id }) => id === method.id);
  const others = methods.filter((each) => each !== entry);
  // One of its own kind, so that the cash left stays as it is.
  const heirId = (others.find((other) => isCashMethod(other) === isCashMethod(method)) ?? others[0])?.id;
  return (
    <EntrySheet
      control={control}
      title={method.id ? 'Edit payment method' : 'New payment method'}
      form={form}
      removal={
        entry && heirId ? { kind: 'paymentMethods', entry, others, heirId, onRemove: lists.removePaymentMethod } : null
      }
    >
      <TextField
        label="Name"
        autoFocus={!method.id}
        value={values.name}
        error={errors.name}
        onChangeText={(name) => set({ name })}
      />
      <TextField
        label="Aliases"
        hint="Other words that you say for it, with commas between."
        autoCapitalize="none"
        value={values.aliases}
        error={errors.aliases}
        onChangeText={(aliases) => set({ aliases })}
      />
      <CheckRow
        title="This is cash"
        detail="What it pays comes off the cash left"
        isChecked={values.isCash}
        onChange={(isCash) =>
          set({ isCash, foreignFee: isCash || !method.foreignFee ? '' : toTyped(method.foreignFee) })
        }
      />
      {entry && values.isCash !== isCashMethod(entry) && <CashChange method={{ ...entry, isCash: values.isCash }} />}
      {(!values.isCash || values.foreignFee !== '') && (
        <TextField
          label="Fee abroad, in %"
          placeholder="None"
          hint="Added to its foreign expenses from now on."
          inputMode="decimal"
          value={values.foreignFee}
          error={errors.foreignFee}
          onChangeText={(foreignFee) => set({ foreignFee })}
        />
      )}
    </EntrySheet>
  );
}
