import { ExchangeSheet } from '@/components/CashScreen/ExchangeSheet';
import { HandoverSheet } from '@/components/HandoversScreen/HandoverSheet';
import { Button } from '@/components/Shared/Button';
import { Notice } from '@/components/Shared/Notice';
import { toTypedAmount } from '@/lib/domain/money/format';
import { cashToChange, describeCashToChange } from '@/lib/domain/settlement/fundCash';
import { peopleOf } from '@/lib/domain/settlement/wording';
import type { ExchangeSubject } from '@/lib/hooks/cash/useExchangeForm';
import type { HandoverSubject } from '@/lib/hooks/people/useHandoverForm';
import { useCash } from '@/lib/hooks/rates/queries';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import { FUND } from '@/types/people';
import type { Settlement } from '@/types/settlement';
import type { Trip } from '@/types/trip';

/** The plan's first step, when the fund holds what it owes in another currency. */
export function CashStep({ trip, settlement }: { trip: Trip; settlement: Settlement }) {
  const cash = useCash(trip);
  const changing = useSheet<ExchangeSubject>();
  const handing = useSheet<HandoverSubject>();
  const [money] = cashToChange(settlement)?.foreign ?? [];
  return (
    <>
      {money && (
        <Notice tone="warning" icon="swap-horizontal" message={describeCashToChange(settlement)}>
          <Button
            kind="quiet"
            label="Hand it out"
            onPress={() => handing.open({ kind: 'refund', currency: money.currency })}
          />
          <Button
            kind="quiet"
            label="Change it back"
            onPress={() =>
              changing.open({
                ownerId: FUND,
                gaveAmount: toTypedAmount(money.amount, money.currency),
                gaveCurrency: money.currency,
                gotCurrency: trip.homeCurrency,
              })
            }
          />
        </Notice>
      )}
      {cash && changing.subject && (
        <ExchangeSheet control={changing} trip={trip} cash={cash} subject={changing.subject} />
      )}
      {handing.subject && (
        <HandoverSheet control={handing} trip={trip} people={peopleOf(settlement)} subject={handing.subject} />
      )}
    </>
  );
}
