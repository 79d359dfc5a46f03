import { IconButton } from '@/components/Shared/Button';
import { Header } from '@/components/Shared/Header';
import { ShareTripSheet } from '@/components/Sync/ShareTripSheet';
import { TripForm } from '@/components/TripForm';
import { PhraseBook } from '@/components/VoiceCapture/PhraseBook';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import type { TripFormSubject } from '@/lib/hooks/trips/useTripForm';
import type { Trip } from '@/types/trip';
import { TripOptions } from '.';

export function TripHeader({ trip }: { trip: Trip }) {
  const navigation = useAppNavigation();
  const options = useSheet();
  const sharing = useSheet();
  const phraseBook = useSheet();
  const form = useSheet<TripFormSubject>();
  return (
    <>
      <Header
        title={trip.name}
        onBack={navigation.goBack}
        actions={
          <>
            <IconButton label="Trip options" icon="ellipsis-horizontal" onPress={options.open} />
            <IconButton
              label="Settings"
              icon="settings-outline"
              onPress={() => navigation.navigate('Settings', { tripId: trip.id })}
            />
          </>
        }
      />
      <TripOptions
        control={options}
        trip={trip}
        onEdit={() => form.open(trip)}
        onShare={sharing.open}
        onExamples={phraseBook.open}
      />
      <PhraseBook trip={trip} control={phraseBook} />
      <ShareTripSheet control={sharing} trip={trip} />
      <TripForm control={form} />
    </>
  );
}
