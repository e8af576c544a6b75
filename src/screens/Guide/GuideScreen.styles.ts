import { StyleSheet } from 'react-native';
import { spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  instructions: { gap: spacing.gutter },
  instruction: { flexDirection: 'row', gap: spacing.md },
  instructionText: { flex: 1, gap: 2 },
});
