import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    overflow: 'hidden',
    paddingTop: 34,
    paddingBottom: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  fullWidthCard: { flexBasis: '100%' },
  name: { marginTop: spacing.sm },
  todayOutline: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-start',
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.gold,
  },
  todayBadge: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.gold,
  },
});
