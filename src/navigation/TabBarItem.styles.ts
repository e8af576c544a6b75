import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../libs/styles';

export const styles = StyleSheet.create({
  item: { flex: 1, alignItems: 'center', paddingBottom: spacing.sm },
  icon: { height: 40, justifyContent: 'center' },
  disc: {
    position: 'absolute',
    top: -8,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.gold,
    opacity: 0,
    transform: [{ translateY: 0 }, { scale: 0.6 }],
  },
  liftedDisc: { opacity: 1, transform: [{ translateY: -8 }, { scale: 1 }] },
});
