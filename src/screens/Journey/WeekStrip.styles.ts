import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  card: {
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingTop: 6,
    paddingBottom: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  range: { flex: 1 },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  ring: {
    padding: 2,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  todayRing: { borderColor: colors.brightGold },
  dot: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  prayedDot: { backgroundColor: colors.gold },
});
