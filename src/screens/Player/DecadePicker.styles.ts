import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.group,
    borderWidth: 1.5,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  currentOption: { borderColor: colors.gold },
});
