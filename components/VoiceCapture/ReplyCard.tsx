import { View } from 'react-native';
import { Button } from '@/components/Shared/Button';
import { useReply } from '@/lib/hooks/voice/useReply';
import type { Id } from '@/types/basics';
import type { Logged } from '@/types/entry';
import { DockCard } from './DockCard';
import { useStyles } from './style';

interface Props {
  tripId: Id;
  onExamples: () => void;
  onLog: (log: () => Promise<Logged>) => Promise<boolean>;
}

export function ReplyCard({ tripId, onExamples, onLog }: Props) {
  const styles = useStyles();
  const card = useReply(tripId, onExamples);
  if (!card.reply) return null;
  const { opens, undo, logAnyway, ...words } = card.reply;
  const action = (label: string, onPress: () => void) => (
    <Button kind="quiet" label={label} onPress={onPress} style={styles.cardAction} />
  );
  const actions = (
    <>
      <View style={styles.grow} />
      {logAnyway && action('Log it anyway', () => void onLog(logAnyway).then((isLogged) => isLogged && card.dismiss()))}
      {undo && action('Undo', () => void card.undo(undo))}
      {opens && action(opens.screen === 'Examples' ? 'What can I say?' : 'Open', () => card.open(opens))}
    </>
  );
  return <DockCard {...words} testID="reply-card" actions={actions} onUse={card.keep} onDismiss={card.dismiss} />;
}
