import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  fields: { gap: 20, paddingHorizontal: 6, paddingTop: 6 },
  money: { flexDirection: 'row', flexWrap: 'wrap', gap: 16 },
  amount: { flexGrow: 3, flexBasis: 140 },
  currency: { flexGrow: 1, minWidth: 84 },
});
