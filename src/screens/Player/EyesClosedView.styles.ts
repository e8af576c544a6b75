import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  topRow: {
    alignItems: 'flex-end',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  bottomRow: {
    alignItems: 'flex-start',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  status: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'none',
  },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.raised,
  },
});
