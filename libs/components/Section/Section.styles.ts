import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';

export const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
});
