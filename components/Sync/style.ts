import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ notice: { paddingTop: 4, paddingBottom: 10 } });
