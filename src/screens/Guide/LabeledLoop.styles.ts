import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  diagram: { alignSelf: 'center', marginTop: 30 },
  labelAnchor: {
    position: 'absolute',
    width: 1,
    height: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
