import { StyleSheet } from 'react-native';
import { spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  // Drawn small and scaled up, because Android rasterizes an SVG at its layout size.
  glow: {
    top: 85,
    right: '29%',
    left: '29%',
    height: 150,
    transform: [{ scale: 4 }],
  },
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
