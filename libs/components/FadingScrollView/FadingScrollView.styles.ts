import { StyleSheet } from 'react-native';

export const HINT_HEIGHT = 44;

export const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1 },
  hint: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: HINT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
