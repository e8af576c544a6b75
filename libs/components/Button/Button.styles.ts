import { StyleSheet } from 'react-native';
import { applyAlpha, colors, radii, sizes, spacing } from '../../styles';

export const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.gold },
  secondary: { backgroundColor: colors.raised },
  destructive: { backgroundColor: applyAlpha(colors.danger, 0.14) },
  disabled: { opacity: 0.45 },
});
