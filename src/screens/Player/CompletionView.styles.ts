import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  // Drawn small and scaled up, because Android rasterizes an SVG at its layout size.
  glow: {
    top: '21%',
    right: '29%',
    left: '29%',
    height: '18%',
    transform: [{ scale: 4 }],
  },
  content: {
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.gutter,
    // Keeps Done clear of the position that Next had.
    paddingBottom: sizes.button + spacing.gutter,
  },
  loop: { alignItems: 'center' },
});
