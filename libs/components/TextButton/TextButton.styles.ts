import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../styles';

export const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
