import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  fields: { gap: 20, paddingHorizontal: 6, paddingTop: 6 },
  money: { flexDirection: 'row', flexWrap: 'wrap', gap: 16 },
  amount: { flexGrow: 3, flexBasis: 140 },
  // Its own padding would set its icon in from the form's edge.
  refund: { alignSelf: 'flex-start', marginLeft: -12 },
  spread: { gap: 8, paddingTop: 12 },
  currency: { flexGrow: 1, minWidth: 84 },
});
