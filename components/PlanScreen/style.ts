import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 12, paddingRight: 6 },
  words: { flexGrow: 1, flexBasis: 130, gap: 3 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  action: { marginLeft: 'auto' },
});
