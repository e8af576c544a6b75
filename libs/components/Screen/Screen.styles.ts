import { StyleSheet } from 'react-native';
import { colors, contentColumn } from '../../styles';

export const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  column: { ...contentColumn, flex: 1, pointerEvents: 'box-none' },
});
