import { memo, useEffect } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import type { Hold } from '@/lib/domain/hold/hold';
import { transcriptsOf } from '@/lib/domain/hold/words';
import { Moving, useMotion } from '@/lib/platform/motion';
import type { Motion } from '@/types/motion';
import { useStyles } from './style';

const BARS = 23;
const RISE = 40;
const RISE_MS = 160;

// Tallest in the middle and uneven, like a voice.
const REACHES = Array.from({ length: BARS }, (_, index) => {
  const arch = Math.sin(((index + 1) / (BARS + 1)) * Math.PI);
  return 36 * arch * (index % 2 === 1 ? 1 : 0.6);
});

const Bar = memo(function Bar({ level, reach }: { level: Motion; reach: number }) {
  const tall = (loudness: number) => {
    'worklet';
    return { height: 4 + loudness * reach };
  };
  return <Moving by={level} styleAt={tall} style={useStyles().bar} />;
});

function risen(shown: number) {
  'worklet';
  return { opacity: shown, transform: [{ translateY: (1 - shown) * RISE }] };
}

function instructionFor({ phase, isOff, isLatched, recogniser }: Hold): string {
  if (isOff) return 'Let go to cancel';
  if (phase !== 'held') return 'One moment…';
  if (recogniser === 'ended') return `No longer listening. ${isLatched ? 'Tap' : 'Let go'} to finish`;
  return isLatched ? 'Tap again to finish' : 'Let go to log it, or slide off to cancel';
}

interface Props {
  hold: Hold;
  level: Motion;
  onCancel: () => void;
}

export function LivePanel({ hold, level, onCancel }: Props) {
  const styles = useStyles();
  const words = transcriptsOf(hold.words)[0]?.text;
  const shown = useMotion(0);
  useEffect(() => shown.moveTo(1, RISE_MS), [shown]);

  return (
    <Moving by={shown} styleAt={risen} style={[styles.float, styles.panel]}>
      <View style={styles.liveWords}>
        <AppText isCentered tone={words && !hold.isOff ? 'text' : 'secondary'} style={styles.liveText}>
          {words || (hold.recogniser === 'starting' ? 'Starting…' : 'Listening…')}
        </AppText>
      </View>
      <View style={styles.meter} testID="level-meter" aria-hidden>
        {REACHES.map((reach, index) => (
          <Bar key={index} level={level} reach={reach} />
        ))}
      </View>
      <AppText variant="caption" tone={hold.isOff ? 'bad' : 'secondary'} isCentered>
        {instructionFor(hold)}
      </AppText>
      {hold.isLatched && <Button kind="quiet" label="Cancel" onPress={onCancel} />}
    </Moving>
  );
}
