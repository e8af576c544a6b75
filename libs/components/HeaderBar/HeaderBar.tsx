import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_SCALES } from '../../styles';
import { AppText } from '../AppText/AppText';
import { styles } from './HeaderBar.styles';

interface HeaderBarProps {
  title?: string;
  leading: ReactNode;
  trailing?: ReactNode;
}

export function HeaderBar({ title, leading, trailing }: HeaderBarProps) {
  return (
    <View style={styles.bar}>
      <View style={styles.slot}>{leading}</View>
      {title !== undefined && (
        <View style={styles.title}>
          <AppText
            role="heading"
            variant="title"
            isCentered
            maxScale={MAX_SCALES.constrained}
          >
            {title}
          </AppText>
        </View>
      )}
      <View style={styles.slot}>{trailing}</View>
    </View>
  );
}
