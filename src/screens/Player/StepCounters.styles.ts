import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  counter: { flex: 1, alignItems: 'center' },
  inlineCounter: {
    flexDirection: 'row-reverse',
    alignItems: 'baseline',
    gap: 6,
  },
  numbers: { flexDirection: 'row', alignItems: 'baseline' },
});
