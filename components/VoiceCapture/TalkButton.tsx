import { useEffect } from 'react';
import { Pressable, type GestureResponderEvent } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { Icon } from '@/components/Shared/Icon';
import type { Talk } from '@/lib/hooks/voice/useTalk';
import { Moving, useMotion } from '@/lib/platform/motion';
import { TALK_SIZE, useStyles } from './style';

/** From the button's centre. A thumb drifts while its owner walks and talks. */
const SLIDE_OFF = TALK_SIZE;
const ANY_DISTANCE = 10_000;
const SWELL_MS = 120;

function swollen(part: number) {
  'worklet';
  return { transform: [{ scale: 1 + part * 0.1 }] };
}

const isOff = ({ x, y }: { x: number; y: number }) => Math.hypot(x - TALK_SIZE / 2, y - TALK_SIZE / 2) > SLIDE_OFF;

/** A finger or a mouse is the gesture's business. What is left comes from a keyboard or a screen reader. */
function isFromPointer({ nativeEvent }: GestureResponderEvent) {
  return 'touches' in nativeEvent || Boolean((nativeEvent as { detail?: number }).detail);
}

export function TalkButton({ talk, testID = 'talk' }: { talk: Talk; testID?: string }) {
  const styles = useStyles();
  const { hold, level } = talk;
  const isHeld = hold?.phase === 'held';

  const gesture = Gesture.LongPress()
    .withTestId(testID)
    .runOnJS(true)
    .minDuration(0)
    .maxDistance(ANY_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onBegin(({ pointerType }) => pointerType !== PointerType.KEY && talk.press())
    // With no delay, iOS may report the press as active without a beginning.
    .onStart(({ pointerType }) => pointerType !== PointerType.KEY && talk.press())
    .onTouchesMove(({ allTouches: [touch] }) => touch && talk.slide(isOff(touch)))
    .onFinalize(({ pointerType }, isByUser) => pointerType !== PointerType.KEY && talk.lift(isByUser));

  const pressed = useMotion(0);
  useEffect(() => pressed.moveTo(isHeld ? 1 : 0, SWELL_MS), [isHeld, pressed]);

  return (
    <GestureDetector gesture={gesture}>
      <Pressable
        role="button"
        aria-label="Hold to talk"
        accessibilityHint={
          isHeld ? 'Listening. Activate again to finish.' : 'Activate, say an expense, then activate again.'
        }
        onAccessibilityTap={talk.toggle}
        onPress={(event) => !isFromPointer(event) && talk.toggle()}
        style={styles.talkTarget}
      >
        <Moving by={pressed} styleAt={swollen}>
          <Moving by={level} styleAt={swollen} style={[styles.talk, hold?.isOff && styles.talkOff]}>
            <Icon name={hold?.isOff ? 'close' : isHeld && hold.isLatched ? 'stop' : 'mic'} size={34} tone="onAccent" />
          </Moving>
        </Moving>
      </Pressable>
    </GestureDetector>
  );
}
