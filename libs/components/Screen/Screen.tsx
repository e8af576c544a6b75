import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styles } from './Screen.styles';

interface ScreenProps {
  children?: ReactNode;
  /** Drawn edge to edge behind the content. */
  backdrop?: ReactNode;
  /** The tab bar applies the bottom inset itself. */
  hasTabBar?: boolean;
}

/** Lays out `children` in a centered column inside the safe area. */
export function Screen({ children, backdrop, hasTabBar }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const insetStyle = {
    marginTop: insets.top,
    marginBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={styles.screen}>
      {backdrop}
      <View style={[styles.column, insetStyle]}>{children}</View>
    </View>
  );
}
