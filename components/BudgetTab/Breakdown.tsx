import { Section } from '@/components/Shared/Card';
import { ranked, type Portion } from '@/lib/domain/budgets/breakdown';
import { useBreakdown } from '@/lib/hooks/budgets/useBudgets';
import { useTheme } from '@/lib/hooks/shared/useTheme';
import type { ExpenseFilter } from '@/types/expense';
import type { Trip } from '@/types/trip';
import { Meter } from './Meter';
import { SpendingRow } from './SpendingRow';

interface Props {
  trip: Trip;
  onList: (filter: ExpenseFilter) => void;
}

function Portions({ title, portions, trip, onList }: Props & { title: string; portions: Portion[] }) {
  const { accent } = useTheme();
  if (portions.length === 0) return null;
  return (
    <Section title={title}>
      {ranked(portions, ({ total }) => total.converted).map(({ name, total, filter, fraction }, index) => (
        <SpendingRow key={index} name={name} total={total} home={trip.homeCurrency} onPress={() => onList(filter)}>
          <Meter fraction={fraction} color={accent} />
        </SpendingRow>
      ))}
    </Section>
  );
}

export function Breakdown(props: Props) {
  const { methods, countries } = useBreakdown(props.trip.id);
  return (
    <>
      <Portions {...props} title="By payment method" portions={methods} />
      <Portions {...props} title="By country" portions={countries} />
    </>
  );
}
