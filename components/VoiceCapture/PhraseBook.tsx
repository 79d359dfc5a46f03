import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Card, SectionHeading } from '@/components/Shared/Card';
import { Icon } from '@/components/Shared/Icon';
import { Sheet } from '@/components/Shared/Sheet';
import { PHRASE_BOOK } from '@/lib/constants/exampleSentences';
import { usePeople } from '@/lib/hooks/people/usePeople';
import type { AnySheetControl } from '@/lib/hooks/shared/useSheet';
import type { Trip } from '@/types/trip';
import { useStyles } from './style';

export function Sentences({ sentences }: { sentences: string[] }) {
  const styles = useStyles();
  return (
    <Card style={styles.examples}>
      {sentences.map((sentence) => (
        <View key={sentence} style={styles.row}>
          <Icon name="chatbubble-outline" size={18} tone="accentText" />
          <AppText style={styles.grow}>{`“${sentence}”`}</AppText>
        </View>
      ))}
    </Card>
  );
}

export function PhraseBook({ trip, control }: { trip: Trip; control: AnySheetControl }) {
  const styles = useStyles();
  const other = usePeople(trip.id)?.find(({ id }) => id !== trip.mePersonId);
  return (
    <Sheet control={control} title="What can I say?">
      {PHRASE_BOOK.filter(({ forTeams }) => other || !forTeams).map(({ title, sentences }) => (
        <View key={title} tabIndex={0} style={styles.group}>
          <SectionHeading title={title} />
          <Sentences sentences={sentences.map((sentence) => sentence.replace('Ana', () => other?.name ?? ''))} />
        </View>
      ))}
    </Sheet>
  );
}
