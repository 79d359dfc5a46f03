import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { useStyles } from './style';

export function Legend({ entries }: { entries: { label: string; color: string }[] }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.legend}>
      {entries.map(({ label, color }, index) => (
        <View key={index} style={styles.legendEntry}>
          <View style={[styles.dot, { backgroundColor: color }]} />
          <AppText variant="caption" style={styles.shrinks}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
