import { StyleSheet } from 'react-native';
import { colors, radii } from '../../styles';

export const THUMB_TRANSITION = { transitionProperty: 'transform' } as const;

export const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.unlitBead,
  },
  checkedTrack: { backgroundColor: colors.gold },
  disabled: { opacity: 0.5 },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.round,
    backgroundColor: colors.currentBead,
    transform: [{ translateX: 0 }],
  },
  checkedThumb: { transform: [{ translateX: 20 }] },
});
