import { LinearGradient } from 'expo-linear-gradient';
import { memo, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { QuestionSheet } from '@/components/QuestionSheet';
import { IconButton } from '@/components/Shared/Button';
import { KeyboardStickyView, useKeyboardState } from '@/components/Shared/keyboard';
import { ToastSlot } from '@/components/Shared/Toasts';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import { usePageInsets } from '@/lib/hooks/shared/usePageInsets';
import { useSize } from '@/lib/hooks/shared/useSize';
import { useTheme } from '@/lib/hooks/shared/useTheme';
import { useVoiceCapture } from '@/lib/hooks/voice/useVoiceCapture';
import type { Trip } from '@/types/trip';
import { DeletionSheet } from './DeletionSheet';
import { Announced } from './DockCard';
import { LivePanel } from './LivePanel';
import { PhraseBook } from './PhraseBook';
import { RecogniserNote } from './RecogniserNote';
import { ReplyCard } from './ReplyCard';
import { SavedCard } from './SavedCard';
import { SentenceField } from './SentenceField';
import { SpeechHelpSheet } from './SpeechHelpSheet';
import { DOCK_HEIGHT, useStyles } from './style';
import { TalkButton } from './TalkButton';
import { WaitingBanner } from './WaitingBanner';

const KEYBOARD_GAP = 4;

/** The stack gets this much even above its ceiling, as when a browser's keyboard has shortened the window. */
const LEAST_ROOM = 288;

interface Props {
  trip: Trip;
  /** Something else has its place for now. A typed sentence is kept. */
  isAway: boolean;
  /** The cards shrink before they rise above this. */
  ceiling: number;
  /** How much of the screen's foot is covered, by the buttons and by whatever stands on them. */
  onCover: (height: number) => void;
}

export const VoiceCapture = memo(function VoiceCapture({ trip, isAway, ceiling, onCover }: Props) {
  const styles = useStyles();
  const { page } = useTheme();
  const navigation = useAppNavigation();
  const { header, tabBar } = usePageInsets();
  const { talk, waiting, question, deletion, phraseBook, typing, logAnyway } = useVoiceCapture(trip.id);
  const dockTop = tabBar + DOCK_HEIGHT;
  const top = Math.max(header, Math.min(ceiling, useWindowDimensions().height - dockTop - LEAST_ROOM));
  const keyboardTop = useKeyboardState(({ isVisible, height }) => (isVisible ? height + KEYBOARD_GAP : 0));
  const [stack, measureStack] = useSize();
  const cover = stack && !isAway ? stack.height + ((typing.isShown && keyboardTop) || dockTop) : null;
  useEffect(() => {
    if (cover !== null) onCover(cover);
  }, [cover, onCover]);
  if (isAway) return null;

  return (
    <View style={[styles.overlay, { paddingTop: top, paddingBottom: dockTop }]}>
      <View style={[styles.ground, { height: dockTop }]} />
      <KeyboardStickyView enabled={typing.isShown} offset={{ opened: dockTop - KEYBOARD_GAP }} style={styles.aboveDock}>
        {/* The live words come and go with the finger, so the list stays still for them. */}
        <View
          testID="dock-stack"
          style={styles.aboveDock}
          onLayout={(event) => !talk.isHolding() && measureStack(event)}
        >
          <ToastSlot />
          <LinearGradient colors={[`${page}00`, page]} style={styles.fade} />
          <View style={styles.stack}>
            <View style={talk.hold ? styles.hidden : styles.shrink}>
              <Announced>
                <SavedCard trip={trip} />
                <ReplyCard tripId={trip.id} onExamples={phraseBook.open} onLog={logAnyway} />
              </Announced>
              {waiting.next && question.phase === 'closed' && (
                <WaitingBanner next={waiting.next} count={waiting.count} onPress={waiting.openNext} />
              )}
              <RecogniserNote recordings={talk.recordings} />
              {typing.isShown && <SentenceField typing={typing} onHelp={phraseBook.open} />}
            </View>
            {talk.hold && <LivePanel hold={talk.hold} level={talk.level} onCancel={talk.cancel} />}
          </View>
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
      {question.subject && <QuestionSheet trip={trip} control={question} />}
      {deletion.subject && <DeletionSheet trip={trip} control={deletion} choices={deletion.subject} />}
      <PhraseBook trip={trip} control={phraseBook} />
      <SpeechHelpSheet control={talk.help} onType={() => typing.show(true)} />
    </View>
  );
});
