import { StyleSheet } from 'react-native';
import { spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  content: {
    gap: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { gap: 2 },
  divider: { width: 200, alignSelf: 'center' },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
