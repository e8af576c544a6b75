import { StyleSheet } from 'react-native';
import { spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  decade: { gap: spacing.md },
  compactDecade: { gap: 6 },
  standalonePrayer: {
    flexGrow: 0.8,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.md,
  },
});
