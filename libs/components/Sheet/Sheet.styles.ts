import { StyleSheet } from 'react-native';
import { colors, contentColumn, radii, spacing } from '../../styles';

export const ENTER_ANIMATION = {
  animationName: { from: { transform: [{ translateY: 64 }], opacity: 0 } },
  animationTimingFunction: 'ease-out',
} as const;

export const styles = StyleSheet.create({
  // Reversed, so that the sheet comes first in the focus order.
  scrim: {
    flex: 1,
    flexDirection: 'column-reverse',
    backgroundColor: colors.scrim,
  },
  dismissArea: { flexGrow: 1, minHeight: spacing.lg },
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
