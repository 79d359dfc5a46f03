import { HandoverSheet } from '@/components/HandoversScreen/HandoverSheet';
import { Button } from '@/components/Shared/Button';
import { Section } from '@/components/Shared/Card';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Loading } from '@/components/Shared/Loading';
import { Screen } from '@/components/Shared/Screen';
import { fundNameOf } from '@/lib/domain/settlement/parties';
import { peopleOf } from '@/lib/domain/settlement/wording';
import { useSettlement } from '@/lib/hooks/people/queries';
import type { HandoverSubject } from '@/lib/hooks/people/useHandoverForm';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import type { Trip } from '@/types/trip';
import { DuesList } from './DuesList';
import { FundAccounts, FundHeadline } from './FundSummary';
import { FundTermsRow, OutdatedDuesNote } from './FundTerms';

export function FundScreen({ trip }: { trip: Trip }) {
  const settlement = useSettlement(trip.id);
  const recording = useSheet<HandoverSubject>();
  return (
    <Screen
      title={fundNameOf(trip)}
      footer={<Button label="Record money" icon="add" onPress={() => recording.open({ kind: 'contribution' })} />}
    >
      {!settlement ? (
        <Loading />
      ) : !settlement.fund ? (
        <EmptyState icon="wallet-outline" title="The fund is not in use" message="Record money to start it again." />
      ) : (
        <>
          <FundHeadline trip={trip} fund={settlement.fund} />
          <OutdatedDuesNote trip={trip} settlement={settlement} />
          <Section title="How it settles">
            <FundTermsRow trip={trip} />
          </Section>
          <DuesList settlement={settlement} onRecord={recording.open} />
          <FundAccounts trip={trip} fund={settlement.fund} settlement={settlement} />
        </>
      )}
      {settlement && recording.subject && (
        <HandoverSheet control={recording} trip={trip} people={peopleOf(settlement)} subject={recording.subject} />
      )}
    </Screen>
  );
}
