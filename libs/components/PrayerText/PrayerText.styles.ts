import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';

export const styles = StyleSheet.create({
  prayer: { gap: spacing.sm },
  prayerLarge: { gap: 20 },
  paragraph: { gap: 5 },
});
