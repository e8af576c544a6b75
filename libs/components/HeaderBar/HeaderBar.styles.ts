import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../styles';

export const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  slot: { width: sizes.touchTarget },
  title: { flex: 1, marginHorizontal: -spacing.sm, pointerEvents: 'none' },
});
