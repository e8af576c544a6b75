import { StyleSheet } from 'react-native';

// The negative margin makes every layer start at the left edge.
const layer = { width: '100%', marginRight: '-100%' } as const;

export const styles = StyleSheet.create({
  stack: { flexDirection: 'row', alignItems: 'center' },
  layer,
  hiddenLayer: { ...layer, opacity: 0 },
});
