import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { IconButton } from '@/components/Shared/Button';
import { useAppNavigation } from '@/lib/hooks/useAppNavigation';
import { usePageInsets } from '@/lib/hooks/usePageInsets';
import { useTheme } from '@/lib/hooks/useTheme';
import { useVoiceCapture } from '@/lib/hooks/voice/useVoiceCapture';
import type { Trip } from '@/types/trip';
import { LivePanel } from './LivePanel';
import { QuestionSheet } from './QuestionSheet';
import { RecogniserNote } from './RecogniserNote';
import { SavedCard } from './SavedCard';
import { SentenceField } from './SentenceField';
import { SpeechHelpSheet } from './SpeechHelpSheet';
import { DOCK_HEIGHT, useStyles } from './style';
import { TalkButton } from './TalkButton';
import { WaitingBanner } from './WaitingBanner';

export function VoiceCapture({ trip }: { trip: Trip }) {
  const styles = useStyles();
  const { page } = useTheme();
  const navigation = useAppNavigation();
  const { header, tabBar } = usePageInsets();
  const { talk, waiting, question, typing } = useVoiceCapture(trip.id);
  const dockTop = tabBar + DOCK_HEIGHT;

  return (
    <View style={[styles.overlay, { paddingTop: header, paddingBottom: dockTop }]}>
      <View style={[styles.ground, { height: dockTop }]} />
      <KeyboardStickyView enabled={typing.isShown} offset={{ opened: dockTop - 4 }} style={styles.shrink}>
        <LinearGradient colors={[`${page}00`, page]} style={styles.fade} />
        <View style={styles.stack}>
          <View style={talk.hold ? styles.hidden : styles.shrink}>
            <SavedCard trip={trip} />
            {waiting.next && question.phase === 'closed' && (
              <WaitingBanner next={waiting.next} count={waiting.count} onPress={waiting.openNext} />
            )}
            <RecogniserNote recordings={talk.recordings} />
            {typing.isShown && <SentenceField typing={typing} />}
          </View>
          {talk.hold && <LivePanel hold={talk.hold} level={talk.level} onCancel={talk.cancel} />}
        </View>
      </KeyboardStickyView>
      <View style={[styles.dock, { bottom: tabBar }]}>
        <IconButton
          kind="plain"
          label={typing.isShown ? 'Hide the keyboard' : 'Use the keyboard'}
          icon={typing.isShown ? 'chevron-down' : 'text-outline'}
          onPress={() => typing.show(!typing.isShown)}
          style={styles.side}
        />
        <TalkButton talk={talk} />
        <IconButton
          kind="plain"
          label="Add expense"
          icon="add"
          onPress={() => navigation.navigate('Expense', { tripId: trip.id })}
          style={styles.side}
        />
      </View>
      <QuestionSheet trip={trip} control={question} />
      <SpeechHelpSheet control={talk.help} onType={() => typing.show(true)} />
    </View>
  );
}
