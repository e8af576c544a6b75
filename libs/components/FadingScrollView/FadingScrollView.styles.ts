import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1 },
  hint: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 44,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
