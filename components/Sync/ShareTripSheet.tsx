import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { Button, ButtonRow } from '@/components/Shared/Button';
import { ListRow } from '@/components/Shared/ListRow';
import { Notice } from '@/components/Shared/Notice';
import { Sheet } from '@/components/Shared/Sheet';
import { unnamedCash } from '@/lib/domain/cash/purses';
import { countOf } from '@/lib/domain/text';
import { useOpenExpenses } from '@/lib/hooks/people/useOpenExpenses';
import { useCash } from '@/lib/hooks/rates/queries';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { AnySheetControl } from '@/lib/hooks/shared/useSheet';
import { useOpenTripFile } from '@/lib/hooks/sync/useOpenTripFile';
import { useShareTrip } from '@/lib/hooks/sync/useShareTrip';
import type { Trip } from '@/types/trip';
import { OpeningSheets } from './OpenTripFile';

interface Props {
  control: AnySheetControl;
  trip: Trip;
}

/** What the other phone would lack, or count differently. */
function LooseEnds({ control, trip }: Props) {
  const { waiting } = useServices().voice;
  const navigation = useAppNavigation();
  const openExpenses = useOpenExpenses(trip.id);
  const unanswered = useSyncExternalStore(waiting.subscribe, waiting.all).filter(({ tripId }) => tripId === trip.id);
  const cash = useCash(trip);
  const { expenses = 0, exchanges = 0 } = cash?.people.length ? unnamedCash(cash.books, cash.holdings) : {};
  const sayWhose = () => (exchanges > 0 ? navigation.navigate('Cash', { tripId: trip.id }) : openExpenses('noPayer'));
  return (
    <>
      {expenses + exchanges > 0 && (
        <Notice
          tone="warning"
          message={`${countOf(expenses + exchanges, 'cash entry does', 'cash entries do')} not say whose money it was, so their phone would count it as their cash.`}
        >
          <Button kind="quiet" label="Say whose" onPress={() => control.close(sayWhose)} />
        </Notice>
      )}
      {unanswered.length > 0 && (
        <Notice
          tone="warning"
          message={`${countOf(unanswered.length, 'entry waits', 'entries wait')} for your answer, and will not be in the file.`}
        />
      )}
    </>
  );
}

export function ShareTripSheet({ control, trip }: Props) {
  const sharing = useShareTrip(trip.id);
  const opening = useOpenTripFile();
  const footer = (
    <ButtonRow>
      <Button kind="plain" label="Open their file" onPress={() => control.close(opening.open)} />
      <Button label="Send the file" isBusy={sharing.isBusy} onPress={() => control.close(sharing.run)} />
    </ButtonRow>
  );
  return (
    <>
      <Sheet control={control} title="Share this trip" footer={footer}>
        <LooseEnds control={control} trip={trip} />
        <View>
          <ListRow
            icon="share-outline"
            title="Send a file"
            detail="It has this trip’s entries, places and photos, and nothing of your other trips."
          />
          <ListRow
            icon="folder-open-outline"
            title="They open it"
            detail="With “Open a shared trip”, on the app’s first screen."
          />
          <ListRow
            icon="swap-horizontal"
            title="Swap files to keep up"
            detail="Nothing is doubled, and you see each change before it is made."
          />
        </View>
      </Sheet>
      <OpeningSheets opening={opening} />
    </>
  );
}
