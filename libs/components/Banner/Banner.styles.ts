import { StyleSheet } from 'react-native';
import { applyAlpha, colors, radii, spacing } from '../../styles';

export const styles = StyleSheet.create({
  banner: {
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: applyAlpha(colors.danger, 0.4),
    backgroundColor: colors.raised,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingVertical: 2,
  },
  title: { flex: 1, paddingLeft: spacing.sm, paddingVertical: spacing.sm },
  message: { paddingHorizontal: 14, paddingBottom: 14 },
  footerAction: { borderTopWidth: 1, borderTopColor: colors.hairline },
});
