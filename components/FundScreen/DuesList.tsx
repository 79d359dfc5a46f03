import { FigureRow } from '@/components/PeopleTab/FigureRow';
import { Section } from '@/components/Shared/Card';
import { ListRow } from '@/components/Shared/ListRow';
import { sumOf } from '@/lib/domain/money/decimal';
import { formatMoney, toTypedAmount } from '@/lib/domain/money/format';
import { unpaidAccounts } from '@/lib/domain/settlement/duesWording';
import type { HandoverSubject } from '@/lib/hooks/people/useHandoverForm';
import type { Settlement } from '@/types/settlement';

interface Props {
  settlement: Settlement;
  onRecord: (subject: HandoverSubject) => void;
}

/** Who has yet to pay. A tap records their payment, with the form filled in. */
export function DuesList({ settlement, onRecord }: Props) {
  const home = settlement.homeCurrency;
  const unpaid = unpaidAccounts(settlement);
  if (unpaid.length === 0) return null;
  return (
    <Section title="Dues still to pay">
      {unpaid.map(({ person: { id, name }, dues, duesUnpaid }) => (
        <ListRow
          key={id}
          title={name}
          detail={duesUnpaid === dues ? undefined : `Of ${formatMoney(dues, home)}`}
          value={formatMoney(duesUnpaid, home)}
          accessibilityHint="Records their payment"
          onPress={() => onRecord({ kind: 'contribution', giverIds: [id], amount: toTypedAmount(duesUnpaid, home) })}
        />
      ))}
      {unpaid.length > 1 && (
        <FigureRow
          title="In all"
          figure={formatMoney(sumOf(unpaid.map(({ duesUnpaid }) => duesUnpaid)), home)}
          tone="warning"
          isSum
        />
      )}
    </Section>
  );
}
