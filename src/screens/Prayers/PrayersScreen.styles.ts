import { StyleSheet } from 'react-native';
import { spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingBottom: 14 },
});
