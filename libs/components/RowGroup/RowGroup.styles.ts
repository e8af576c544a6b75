import { StyleSheet } from 'react-native';
import { colors, radii } from '../../styles';

export const styles = StyleSheet.create({
  group: { borderRadius: radii.group, backgroundColor: colors.card },
  separator: { height: 1, marginLeft: 14, backgroundColor: colors.hairline },
  item: { overflow: 'hidden', backgroundColor: colors.card },
  firstItem: {
    borderTopLeftRadius: radii.group,
    borderTopRightRadius: radii.group,
  },
  lastItem: {
    borderBottomLeftRadius: radii.group,
    borderBottomRightRadius: radii.group,
  },
});
