import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  container: { position: 'absolute', pointerEvents: 'none' },
  fill: { top: 0, right: 0, bottom: 0, left: 0 },
});
