import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { useStyles } from './style';

/** A stop's number, with how many share its pin if given. It fills a box of `PIN_SIZE`. */
export function PinFace({ number, count }: { number: number; count?: number | null }) {
  const styles = useStyles();
  return (
    <View style={styles.pinBox}>
      <View style={styles.pin}>
        <AppText variant={number < 100 ? 'control' : 'badge'} tone="onAccent" allowFontScaling={false}>
          {number}
        </AppText>
      </View>
      {!!count && (
        <View style={styles.count}>
          <AppText variant="badge" allowFontScaling={false} style={styles.countText}>
            {count < 1000 ? `${count} here` : 'many'}
          </AppText>
        </View>
      )}
    </View>
  );
}
