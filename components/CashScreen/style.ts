import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ explanation: { paddingHorizontal: 8 } });
