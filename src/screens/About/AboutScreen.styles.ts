import { StyleSheet } from 'react-native';
import { spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
});
