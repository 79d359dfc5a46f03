import { Button } from '@/components/Shared/Button';
import { Section } from '@/components/Shared/Card';
import { ListRow } from '@/components/Shared/ListRow';
import { Screen } from '@/components/Shared/Screen';
import { usePaymentMethods } from '@/lib/hooks/queries/lists';
import { useSheet } from '@/lib/hooks/useSheet';
import type { PaymentMethod } from '@/types/lists';
import { MethodSheet } from './MethodSheet';

export function PaymentMethodsScreen() {
  const methods = usePaymentMethods() ?? [];
  const sheet = useSheet<Partial<PaymentMethod>>();
  return (
    <Screen
      title="Payment methods"
      footer={<Button label="Add payment method" icon="add" onPress={() => sheet.open({})} />}
    >
      <Section title="For every trip">
        {methods.map((method) => (
          <ListRow
            key={method.id}
            title={method.name}
            detail={method.aliases.map((alias) => `“${alias}”`).join(', ')}
            onPress={() => sheet.open(method)}
          />
        ))}
      </Section>
      {sheet.subject && <MethodSheet control={sheet} method={sheet.subject} methods={methods} />}
    </Screen>
  );
}
