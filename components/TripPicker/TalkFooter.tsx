import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { LivePanel } from '@/components/VoiceCapture/LivePanel';
import { SpeechHelpSheet } from '@/components/VoiceCapture/SpeechHelpSheet';
import { TalkButton } from '@/components/VoiceCapture/TalkButton';
import { passSpeech } from '@/lib/hooks/trips/passedSpeech';
import { useTrip } from '@/lib/hooks/trips/queries';
import { useOpenToTalk } from '@/lib/hooks/trips/useOpenToTalk';
import { useTalkButton } from '@/lib/hooks/voice/useTalk';
import type { Trip } from '@/types/trip';
import { useStyles } from './style';

/** The talk button for the trip in progress, beside `children`. It only listens: the trip's screen does the rest. */
export function TalkFooter({ trip, children }: { trip: Trip; children: ReactNode }) {
  const styles = useStyles();
  const openToTalk = useOpenToTalk();
  // Read ahead, so that the trip's screen is there to take the words at once.
  useTrip(trip.id);
  const talk = useTalkButton(trip.id, (captured) => {
    passSpeech(trip.id, captured);
    openToTalk(trip.id);
  });
  return (
    <>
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
