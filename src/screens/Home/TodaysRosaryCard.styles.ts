import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    padding: spacing.gutter,
    borderRadius: radii.hero,
    backgroundColor: colors.card,
  },
  window: { position: 'absolute', top: -30, right: -26 },
  heading: { gap: spacing.xs, paddingBottom: spacing.md },
  // Shares the height that the verse leaves free.
  spacer: { flexGrow: 1, minHeight: 2, maxHeight: 24 },
  leadingActions: { paddingTop: spacing.sm, paddingBottom: spacing.gutter },
  trailingActions: { marginTop: 'auto', paddingTop: spacing.sm },
  mystery: { flexDirection: 'row', alignItems: 'baseline' },
  mysteryTitle: { flex: 1 },
});
