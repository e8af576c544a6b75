import { StyleSheet } from 'react-native';
import { spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedHeader: { gap: spacing.sm },
  titles: { flexShrink: 1, gap: 2 },
});
