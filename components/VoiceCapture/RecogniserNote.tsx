import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { Icon } from '@/components/Shared/Icon';
import { countOf } from '@/lib/domain/text';
import { useModelLoading } from '@/lib/hooks/voice/useModelLoading';
import type { ModelLoading } from '@/types/speech';
import { useStyles } from './style';

function messageOf(loading: ModelLoading, recordings: number): string {
  const kept = `${countOf(recordings, 'recording')} will be logged`;
  if (loading?.phase === 'failed') {
    return `Speech has not loaded. ${recordings > 0 ? `Keep this open, and ${kept} once it has.` : 'It needs a connection, once.'}`;
  }
  if (!loading || loading.share === 1) return 'One moment…';
  return `Loading speech, ${Math.floor(loading.share * 100)}%. ${recordings > 0 ? `Then ${kept}.` : 'You can talk already.'}`;
}

/** Shows while the browser's recogniser downloads, or works on a hold that has ended. */
export function RecogniserNote({ recordings }: { recordings: number }) {
  const styles = useStyles();
  const { loading, isWorthShowing, retry } = useModelLoading();
  if (!isWorthShowing && recordings === 0) return null;
  const hasFailed = loading?.phase === 'failed';
  const percent = loading?.phase === 'fetching' ? Math.floor(loading.share * 100) : null;
  return (
    <View testID="recogniser-note" style={[styles.float, styles.row, styles.note]}>
      {percent !== null && (
        <View role="progressbar" aria-label="Loading speech" aria-valuenow={percent} style={styles.progressTrack}>
          <View style={[styles.progress, { width: `${percent}%` }]} />
        </View>
      )}
      <Icon name={hasFailed ? 'cloud-offline-outline' : 'mic-outline'} tone={hasFailed ? 'warning' : 'accentText'} />
      <AppText variant="caption" tone="text" style={styles.grow}>
        {messageOf(loading, recordings)}
      </AppText>
      {hasFailed && <Button kind="quiet" label="Retry" aria-label="Load speech again" onPress={retry} />}
    </View>
  );
}
