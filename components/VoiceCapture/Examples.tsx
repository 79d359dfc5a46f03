import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { Card } from '@/components/Shared/Card';
import { Icon } from '@/components/Shared/Icon';
import { Notice } from '@/components/Shared/Notice';
import { EXAMPLE_SENTENCES } from '@/lib/constants/exampleSentences';
import { usePeople } from '@/lib/hooks/queries/people';
import { useSpeechStatus } from '@/lib/hooks/voice/useSpeechStatus';
import type { Trip } from '@/types/trip';
import { useStyles } from './style';

/** What to say, for an empty ledger. That is before the trip, so it is also the time to fetch the model. */
export function Examples({ trip }: { trip: Trip }) {
  const styles = useStyles();
  const { status, canTalk, download } = useSpeechStatus();
  const { plain, backDated, shared } = EXAMPLE_SENTENCES;
  const sentences = [plain, backDated, ...(usePeople(trip.id)?.length ? [shared] : [])];
  return (
    <View style={styles.empty}>
      <AppText variant="title" role="heading" aria-level={2} isCentered>
        No expenses yet
      </AppText>
      <AppText tone="secondary" isCentered style={styles.lesson}>
        {canTalk ? 'Hold the button, say it, and let go.' : 'Type it the way you would say it.'}
      </AppText>
      <Card style={styles.examples}>
        {sentences.map((sentence) => (
          <View key={sentence} style={styles.row}>
            <Icon name="chatbubble-outline" size={18} tone="accentText" />
            <AppText style={styles.grow}>{`“${sentence}”`}</AppText>
          </View>
        ))}
      </Card>
      {status === 'downloadable' && (
        <Notice icon="mic-outline" message="To talk, fetch the speech model before you travel. It then works offline.">
          <Button kind="quiet" label="Get the model" isBusy={download.isBusy} onPress={download.run} />
        </Notice>
      )}
    </View>
  );
}
