import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { styles } from './RowGroup.styles';

const SEPARATOR = <View style={styles.separator} />;

/** A card of rows separated by inset hairlines. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && SEPARATOR}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface RowGroupItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** Gives one row of a virtualized list the appearance of a `RowGroup` row. */
export function RowGroupItem({ children, isFirst, isLast }: RowGroupItemProps) {
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
      ]}
    >
      {children}
      {!isLast && SEPARATOR}
    </View>
  );
}
