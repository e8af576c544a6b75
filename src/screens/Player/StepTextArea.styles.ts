import { StyleSheet } from 'react-native';
import { spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  tapArea: {
    flexGrow: 1,

    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    userSelect: 'none',
  },
});
