import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
  },
  title: { maxWidth: 270 },
  action: { marginTop: spacing.sm, minWidth: 220 },
});
