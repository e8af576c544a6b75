import { StyleSheet } from 'react-native';
import { colors } from '../../../libs/styles';

export const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, backgroundColor: colors.black },
});
