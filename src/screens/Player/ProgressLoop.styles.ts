import { StyleSheet } from 'react-native';
import { spacing } from '../../../libs/styles';
import { COUNT_LINE_HEIGHT } from './playerLayout';

export const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  countsInLoop: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 28,
  },
  countLine: {
    height: COUNT_LINE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
  },
});
