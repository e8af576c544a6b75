import { StyleSheet } from 'react-native';
import { contentColumn, sizes, spacing } from '../../libs/styles';

export const styles = StyleSheet.create({
  overlay: {
    ...contentColumn,
    position: 'absolute',
    marginTop: sizes.header,
    paddingHorizontal: spacing.gutter,
  },
});
