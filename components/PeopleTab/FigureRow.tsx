import { View } from 'react-native';
import { AppText, type Tone } from '@/components/Shared/AppText';
import { Tappable } from '@/components/Shared/Tappable';
import { useStyles } from './style';

interface Props {
  title: string;
  figure: string;
  tone?: Tone;
  detail?: string;
  /** Under the figure. */
  aside?: string | null;
  /** Ruled off from the rows that add up to it. */
  isSum?: boolean;
  onPress?: () => void;
}

/** A line of an account, with its figure on the right. */
export function FigureRow({ title, figure, tone, detail, aside, isSum, onPress }: Props) {
  const styles = useStyles();
  const lines = (
    <>
      <View style={styles.line}>
        <AppText style={styles.words}>{title}</AppText>
        <AppText variant="amount" tone={tone} style={styles.figure}>
          {figure}
        </AppText>
      </View>
      {detail ? (
        <View style={styles.line}>
          <AppText variant="caption" style={styles.words}>
            {detail}
          </AppText>
          {aside ? (
            <AppText variant="caption" style={styles.figure}>
              {aside}
            </AppText>
          ) : null}
        </View>
      ) : null}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.figureRow}>
      {lines}
    </Tappable>
  ) : (
    <View accessible style={[styles.figureRow, isSum && styles.sum]}>
      {lines}
    </View>
  );
}
