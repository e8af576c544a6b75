import { StyleSheet } from 'react-native';
import { spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    flexBasis: '25%',
    paddingHorizontal: spacing.xs,
    paddingVertical: 11,
  },
  wideTile: { flexBasis: '40%' },
});
