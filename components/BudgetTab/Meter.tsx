import { View } from 'react-native';
import { useStyles } from './style';

/** `fraction` is from 0 to 1. */
export function Meter({ fraction, color }: { fraction: number; color: string }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { width: `${100 * fraction}%`, backgroundColor: color }]} />
    </View>
  );
}
