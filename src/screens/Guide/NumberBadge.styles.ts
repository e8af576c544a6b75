import { StyleSheet } from 'react-native';
import { colors, radii } from '../../../libs/styles';

export const styles = StyleSheet.create({
  badge: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.currentBead,
  },
});
