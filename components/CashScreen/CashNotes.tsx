import { Button } from '@/components/Shared/Button';
import { Notice } from '@/components/Shared/Notice';
import { fundsPurse, unplacedCash } from '@/lib/domain/cash/purses';
import { describeUndrawn, describeUnowned } from '@/lib/domain/cash/wording';
import { countOf, joinWithAnd } from '@/lib/domain/text';
import { useOpenExpenses } from '@/lib/hooks/people/useOpenExpenses';
import type { TripCash } from '@/lib/storage/queries/cash';
import type { Exchange } from '@/types/rates';
import type { Trip } from '@/types/trip';

interface Props {
  trip: Trip;
  cash: TripCash;
  onEdit: (exchange: Exchange) => void;
}

/** Why the cash left may not be what is in the wallet. */
export function CashNotes({ trip, cash: { books, holdings, hasFund }, onEdit }: Props) {
  const openExpenses = useOpenExpenses(trip.id);
  const unowned = hasFund ? books.exchanges.filter(({ ownerId }) => !ownerId) : [];
  const [firstUnowned] = unowned;
  const unplaced = unplacedCash(books, holdings, trip.mePersonId);
  const { undrawnCount } = fundsPurse(books);
  const short = [...new Set(holdings.filter(({ left }) => left.startsWith('-')).map(({ currency }) => currency))];
  return (
    <>
      {firstUnowned && (
        <Notice tone="warning" message={describeUnowned(unowned.length)}>
          <Button kind="quiet" label="Say whose" onPress={() => onEdit(firstUnowned)} />
        </Notice>
      )}
      {unplaced > 0 && (
        <Notice
          tone="warning"
          message={`${countOf(unplaced, 'cash expense names', 'cash expenses name')} no payer, and came off nobody’s cash.`}
        >
          <Button kind="quiet" label="Show them" onPress={() => openExpenses('noPayer')} />
        </Notice>
      )}
      {undrawnCount > 0 && <Notice tone="warning" message={describeUndrawn(undrawnCount, books.home)} />}
      {short.length > 0 && (
        <Notice
          message={`More ${joinWithAnd(short)} went out than came in. Record the withdrawal or exchange that is missing.`}
        />
      )}
    </>
  );
}
