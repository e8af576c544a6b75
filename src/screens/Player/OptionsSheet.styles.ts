import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  pace: { paddingHorizontal: 14, paddingBottom: 14 },
});
