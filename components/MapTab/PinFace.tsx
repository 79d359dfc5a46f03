import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { useStyles } from './style';

/** A stop's number, with a count of the others that share its pin. It fills a box of `PIN_SIZE`. */
export function PinFace({ number, others = 0 }: { number: number; others?: number }) {
  const styles = useStyles();
  return (
    <View style={styles.pinBox}>
      <View style={styles.pin}>
        <AppText variant={number < 100 ? 'control' : 'badge'} tone="onAccent" allowFontScaling={false}>
          {number}
        </AppText>
      </View>
      {others > 0 && (
        <View style={styles.others}>
          <AppText variant="badge" allowFontScaling={false} style={styles.othersText}>
            +{others}
          </AppText>
        </View>
      )}
    </View>
  );
}
