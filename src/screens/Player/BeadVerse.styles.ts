import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fullWidth: { width: '100%', flexShrink: 0 },
  overlapped: { marginLeft: '-100%' },
  invisible: { opacity: 0 },
});
