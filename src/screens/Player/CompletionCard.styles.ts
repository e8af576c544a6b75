import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../libs/styles';

export const ENTER_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 24 }] } },
  animationTimingFunction: 'ease-out',
} as const;

export const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: 18,
    paddingTop: spacing.lg,
    borderRadius: radii.hero,
    backgroundColor: colors.card,
  },
  statistics: { flexDirection: 'row', paddingVertical: 18 },
  statistic: { flex: 1 },
  separator: {
    width: 1,
    marginVertical: spacing.xs,
    backgroundColor: colors.hairline,
  },
});
