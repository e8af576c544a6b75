import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  steppers: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  stepper: { width: 72, alignItems: 'center' },
});
