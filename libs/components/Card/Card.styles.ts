import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../styles';

export const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
