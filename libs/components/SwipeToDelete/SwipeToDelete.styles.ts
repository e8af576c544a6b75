import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../styles';

export const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '101%',
    width: '100%',
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingLeft: spacing.gutter,
    backgroundColor: colors.danger,
  },
});
