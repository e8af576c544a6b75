import { StyleSheet } from 'react-native';
import { colors, contentColumn, radii } from '../../libs/styles';

export const styles = StyleSheet.create({
  bar: {
    borderTopLeftRadius: radii.tabBar,
    borderTopRightRadius: radii.tabBar,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  items: { ...contentColumn, flexDirection: 'row' },
});
