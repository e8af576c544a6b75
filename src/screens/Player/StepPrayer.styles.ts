import { StyleSheet } from 'react-native';
import { spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  container: { gap: 6 },
  topMargin: { marginTop: spacing.md },
  intention: { paddingVertical: spacing.xs },
});
