import { AppText } from '@/components/Shared/AppText';
import { Icon } from '@/components/Shared/Icon';
import { Tappable } from '@/components/Shared/Tappable';
import { countOf } from '@/lib/domain/text';
import type { Entry } from '@/types/entry';
import { useStyles } from './style';

export function WaitingBanner({ next, count, onPress }: { next: Entry; count: number; onPress: () => void }) {
  const styles = useStyles();
  const title = `${countOf(count, 'entry', 'entries')} to finish`;
  return (
    <Tappable aria-label={title} onPress={onPress} style={[styles.float, styles.row, styles.banner]}>
      <Icon name="help-circle" tone="warning" />
      <AppText variant="control" numberOfLines={1} style={styles.grow}>
        {title}
        <AppText variant="caption">{`  “${next.heard.transcript}”`}</AppText>
      </AppText>
      <Icon name="chevron-forward" size={16} tone="secondary" />
    </Tappable>
  );
}
