import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../styles';

export const styles = StyleSheet.create({
  scrim: { padding: spacing.lg, backgroundColor: colors.scrim },
  // The library's overlay has a fixed size and is an unlabeled focus target.
  hidden: { display: 'none' },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    padding: 0,
    overflow: 'hidden',
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  frame: { flexShrink: 1, alignItems: 'stretch', padding: 0 },
  content: { gap: spacing.sm, padding: 18, paddingTop: spacing.lg },
  buttons: { gap: spacing.sm, padding: 18, paddingTop: 2 },
});
