import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  glow: { top: '-5%', right: '-35%', left: '-35%', height: '70%' },
  content: {
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.gutter,
    // Keeps Done clear of the position that Next had.
    paddingBottom: sizes.button + spacing.gutter,
  },
  loop: { alignItems: 'center' },
});
