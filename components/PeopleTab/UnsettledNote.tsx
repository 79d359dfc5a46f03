import { Button } from '@/components/Shared/Button';
import { Notice } from '@/components/Shared/Notice';
import { describeUnsettled } from '@/lib/domain/settlement/wording';
import { useOpenExpenses } from '@/lib/hooks/people/useOpenExpenses';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import type { Id } from '@/types/basics';
import type { Settlement } from '@/types/settlement';

const LACKS = [
  ['noPayer', 'without a payer'],
  ['unassigned', 'shared by nobody'],
  ['rateMissing', 'without a rate'],
] as const;

/** What cannot be settled yet, with the way to each list where it can be put right. */
export function UnsettledNote({ tripId, settlement }: { tripId: Id; settlement: Settlement }) {
  const navigation = useAppNavigation();
  const openExpenses = useOpenExpenses(tripId);
  const { lacking, handovers } = settlement.unsettled;
  return (
    <Notice tone="warning" message={describeUnsettled(settlement)}>
      {LACKS.filter(([lack]) => lacking[lack] > 0).map(([lack, words]) => (
        <Button
          key={lack}
          kind="quiet"
          label={`${lacking[lack].toLocaleString()} ${words}`}
          onPress={() => openExpenses(lack)}
        />
      ))}
      {handovers.length > 0 && (
        <Button kind="quiet" label="Record an exchange" onPress={() => navigation.navigate('Cash', { tripId })} />
      )}
    </Notice>
  );
}
