import type { ReactNode } from 'react';
import { View } from 'react-native';
import { styles } from './Divider.styles';

/** A horizontal rule with `children`, or else a diamond, at its center. */
export function Divider({ children }: { children?: ReactNode }) {
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <View style={children ? styles.label : styles.diamond}>{children}</View>
      <View style={styles.line} />
    </View>
  );
}
