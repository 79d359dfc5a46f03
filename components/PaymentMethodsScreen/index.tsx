import { Button } from '@/components/Shared/Button';
import { Section } from '@/components/Shared/Card';
import { ListRow } from '@/components/Shared/ListRow';
import { Screen } from '@/components/Shared/Screen';
import { CASH_METHOD_ID } from '@/lib/constants/seeds';
import { isCashMethod } from '@/lib/domain/cash/methods';
import { formatFee } from '@/lib/domain/rates/cardFee';
import { usePaymentMethods } from '@/lib/hooks/lists/queries';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import type { PaymentMethod } from '@/types/lists';
import { MethodSheet } from './MethodSheet';

function termsOf(method: PaymentMethod) {
  if (isCashMethod(method)) return method.id === CASH_METHOD_ID ? undefined : 'Cash';
  return method.foreignFee ? `${formatFee(method.foreignFee)} abroad` : undefined;
}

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
            value={termsOf(method)}
            onPress={() => sheet.open(method)}
          />
        ))}
      </Section>
      {sheet.subject && <MethodSheet control={sheet} method={sheet.subject} methods={methods} />}
    </Screen>
  );
}
