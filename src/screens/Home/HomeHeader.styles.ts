import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../libs/styles';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    marginTop: spacing.md,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginLeft: 'auto',
  },
  streak: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
