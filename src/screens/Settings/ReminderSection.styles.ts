import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  time: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
});
