import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../styles';

export const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.hero,
    backgroundColor: colors.raised,
  },
  label: { flexShrink: 1 },
});
