import { EntrySheet } from '@/components/SettingsScreen/EntrySheet';
import { TextField } from '@/components/Shared/Field';
import { CASH_METHOD_ID } from '@/lib/constants/seeds';
import { usePaymentMethodForm } from '@/lib/hooks/useListForms';
import { useServices } from '@/lib/hooks/useServices';
import type { AnySheetControl } from '@/lib/hooks/useSheet';
import type { PaymentMethod } from '@/types/lists';

interface Props {
  control: AnySheetControl;
  method: Partial<PaymentMethod>;
  methods: PaymentMethod[];
}

export function MethodSheet({ control, method, methods }: Props) {
  const { lists } = useServices();
  const form = usePaymentMethodForm(method, () => control.close());
  const { values, errors, set } = form.draft;
  const entry = methods.find(({ id }) => id === method.id);
  const others = methods.filter((each) => each !== entry);
  // Cash is the last choice, since it also draws on the money that was exchanged.
  const heirId = (others.find(({ id }) => id !== CASH_METHOD_ID) ?? others[0])?.id;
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
    </EntrySheet>
  );
}
