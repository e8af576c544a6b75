import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  status: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.raised,
  },
  statusLabel: { flex: 1 },
});
