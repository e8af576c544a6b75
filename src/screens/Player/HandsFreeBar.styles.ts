import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../libs/styles';

export const FILL_ANIMATION = {
  animationName: {
    from: { transform: [{ scaleX: 0 }] },
    to: { transform: [{ scaleX: 1 }] },
  },
  animationTimingFunction: 'linear',
} as const;

export const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 20,
    paddingRight: spacing.sm,
    pointerEvents: 'box-none',
  },
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'none',
  },
  track: { flex: 1, height: 2, backgroundColor: colors.raised },
  progress: { flex: 1, transformOrigin: 'left', backgroundColor: colors.gold },
  dimProgress: { backgroundColor: colors.dim },
});
