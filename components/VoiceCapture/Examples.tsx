import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { Notice } from '@/components/Shared/Notice';
import { EXAMPLE_SENTENCES } from '@/lib/constants/exampleSentences';
import { usePeople } from '@/lib/hooks/people/usePeople';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import { useSpeechStatus } from '@/lib/hooks/voice/useSpeechStatus';
import type { Trip } from '@/types/trip';
import { PhraseBook, Sentences } from './PhraseBook';
import { useStyles } from './style';

/** What to say, for an empty ledger. That is before the trip, so it is also the time to fetch the model. */
export function Examples({ trip }: { trip: Trip }) {
  const styles = useStyles();
  const { status, canTalk, download } = useSpeechStatus();
  const phraseBook = useSheet();
  const { plain, backDated, shared, correction, question } = EXAMPLE_SENTENCES;
  const sentences = [plain, usePeople(trip.id)?.length ? shared : backDated, correction, question];
  return (
    <View style={styles.empty}>
      <AppText variant="title" role="heading" aria-level={2} isCentered>
        No expenses yet
      </AppText>
      <AppText tone="secondary" isCentered style={styles.lesson}>
        {canTalk ? 'Hold the button, say it, and let go.' : 'Type it the way you would say it.'}
      </AppText>
      <Sentences sentences={sentences} />
      <Button kind="quiet" label="What can I say?" onPress={phraseBook.open} />
      <PhraseBook trip={trip} control={phraseBook} />
      {status === 'downloadable' && (
        <Notice icon="mic-outline" message="To talk, fetch the speech model before you travel. It then works offline.">
          <Button kind="quiet" label="Get the model" isBusy={download.isBusy} onPress={download.run} />
        </Notice>
      )}
    </View>
  );
}
