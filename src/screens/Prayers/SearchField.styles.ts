import { StyleSheet } from 'react-native';
import {
  colors,
  fonts,
  radii,
  sizes,
  spacing,
  typography,
} from '../../../libs/styles';

export const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: sizes.touchTarget,
    paddingLeft: 38,
    paddingRight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderRadius: radii.group,
    backgroundColor: colors.raised,
    color: colors.text,
    fontFamily: fonts.sans,
    fontSize: typography.body.fontSize,
  },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
