import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '@/lib/hooks/shared/useTheme';

export function Loading() {
  return <ActivityIndicator aria-label="Loading" color={useTheme().accent} style={styles.loading} />;
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: 40 } });
