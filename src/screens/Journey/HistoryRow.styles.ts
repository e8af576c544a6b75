import { StyleSheet } from 'react-native';
import { colors } from '../../../libs/styles';

export const styles = StyleSheet.create({
  row: { backgroundColor: colors.card },
  deleteIndicator: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
});
