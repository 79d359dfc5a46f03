import { useState } from 'react';
import { OutdatedDuesNote } from '@/components/FundScreen/FundTerms';
import { UnsettledNote } from '@/components/PeopleTab/UnsettledNote';
import { IconButton } from '@/components/Shared/Button';
import { SectionHeading } from '@/components/Shared/Card';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Headline } from '@/components/Shared/Headline';
import { Loading } from '@/components/Shared/Loading';
import { Notice } from '@/components/Shared/Notice';
import { Screen } from '@/components/Shared/Screen';
import { sumOf } from '@/lib/domain/money/decimal';
import { formatMoney } from '@/lib/domain/money/format';
import { describeOverdrawn, waitsForCash } from '@/lib/domain/settlement/fundCash';
import { openFirst } from '@/lib/domain/settlement/plan';
import { planText } from '@/lib/domain/settlement/sharedText';
import {
  describeHeldBack,
  describeProgress,
  describeSendersLine,
  describeUnsettled,
  peopleOf,
} from '@/lib/domain/settlement/wording';
import { useSettlement } from '@/lib/hooks/people/queries';
import { useShareText } from '@/lib/hooks/people/useShareText';
import type { Settlement } from '@/types/settlement';
import type { Trip } from '@/types/trip';
import { CashStep } from './CashStep';
import { PlanCard } from './PlanCard';

function Plan({ trip, settlement }: { trip: Trip; settlement: Settlement }) {
  const { plan, homeCurrency, hasBalances } = settlement;
  // A line ticked during this visit keeps its place, or the next one would slide under the finger.
  const [paidBefore] = useState(() => new Set(plan.map(({ handoverId }) => handoverId)));
  const notes = (
    <>
      <OutdatedDuesNote trip={trip} settlement={settlement} />
      <UnsettledNote tripId={trip.id} settlement={settlement} />
      <Notice icon="lock-closed-outline" message={describeHeldBack(settlement)} />
      <Notice tone="warning" message={describeOverdrawn(settlement)} />
      <Notice icon="business-outline" message={describeSendersLine(settlement)} />
    </>
  );
  if (plan.length === 0) {
    return (
      <>
        {notes}
        <CashStep trip={trip} settlement={settlement} />
        <EmptyState
          icon="checkmark-done-outline"
          title={
            hasBalances && describeUnsettled(settlement) === null ? 'Nobody owes anything' : 'Nothing to settle yet'
          }
          message="When expenses say who paid and who shared them, the payments that even things out appear here."
        />
      </>
    );
  }
  const open = plan.filter(({ handoverId }) => handoverId === null);
  const people = peopleOf(settlement);
  return (
    <>
      <Headline label="Still to hand over" value={formatMoney(sumOf(open.map(({ amount }) => amount)), homeCurrency)} />
      {notes}
      <SectionHeading title={describeProgress(settlement)} />
      <CashStep trip={trip} settlement={settlement} />
      {openFirst(plan, (id) => !paidBefore.has(id)).map((line, index) => (
        // By position, so that a line keeps the screen reader's focus when it is ticked.
        <PlanCard key={index} trip={trip} line={line} people={people} isWaiting={waitsForCash(settlement, line)} />
      ))}
    </>
  );
}

export function PlanScreen({ trip }: { trip: Trip }) {
  const settlement = useSettlement(trip.id);
  const share = useShareText();
  const actions = settlement && settlement.plan.length > 0 && (
    <IconButton label="Share the plan" icon="share-outline" onPress={() => share(planText(trip.name, settlement))} />
  );
  return (
    <Screen title="Settle up" actions={actions}>
      {settlement ? <Plan trip={trip} settlement={settlement} /> : <Loading />}
    </Screen>
  );
}
