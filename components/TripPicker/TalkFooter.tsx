import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { LivePanel } from '@/components/VoiceCapture/LivePanel';
import { SpeechHelpSheet } from '@/components/VoiceCapture/SpeechHelpSheet';
import { TalkButton } from '@/components/VoiceCapture/TalkButton';
import { useLedgerAhead } from '@/lib/hooks/expenses/useLedgerAhead';
import { passSpeech } from '@/lib/hooks/trips/passedSpeech';
import { useOpenToTalk } from '@/lib/hooks/trips/useOpenToTalk';
import { useTalkButton } from '@/lib/hooks/voice/useTalk';
import type { Trip } from '@/types/trip';
import { useStyles } from './style';

/** So that the trip's screen is there to take the words at once. Set apart, so that the reads redraw nothing. */
function ReadAhead({ trip }: { trip: Trip }) {
  useLedgerAhead(trip);
  return null;
}

/** The talk button for the trip in progress, beside `children`. It only listens: the trip's screen does the rest. */
export function TalkFooter({ trip, children }: { trip: Trip; children: ReactNode }) {
  const styles = useStyles();
  const openToTalk = useOpenToTalk();
  const talk = useTalkButton(trip.id, (captured) => {
    passSpeech(trip.id, captured);
    openToTalk(trip.id);
  });
  return (
    <>
      <ReadAhead trip={trip} />
      {talk.hold && (
        <>
          <AppText variant="label" isCentered numberOfLines={1}>{`For ${trip.name}`}</AppText>
          <LivePanel hold={talk.hold} level={talk.level} onCancel={talk.cancel} />
        </>
      )}
      <View style={styles.talkRow}>
        <View style={styles.words}>{children}</View>
        <TalkButton talk={talk} testID="picker-talk" />
      </View>
      <SpeechHelpSheet control={talk.help} onType={() => openToTalk(trip.id)} />
    </>
  );
}
