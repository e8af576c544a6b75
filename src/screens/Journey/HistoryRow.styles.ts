import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  row: { backgroundColor: colors.card },
  deleteIndicator: {
    width: 84,
    margin: spacing.xs,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
});
