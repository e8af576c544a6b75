import { StyleSheet } from 'react-native';
import { spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  glow: { top: -140, right: '-35%', left: '-35%', height: 600 },
  controls: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  back: { minWidth: 104 },
  next: { flex: 1 },
});
