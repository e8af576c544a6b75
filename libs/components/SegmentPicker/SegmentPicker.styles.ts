import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../styles';

export const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.group,
    backgroundColor: colors.raised,
  },
  thumbFrame: { position: 'absolute', top: 0, left: 0, padding: 3 },
  thumb: {
    flex: 1,
    borderRadius: radii.group - 3,
    backgroundColor: colors.gold,
  },
  segment: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  singleRowSegment: { flex: 1 },
  pressed: { opacity: 0.7 },
});
