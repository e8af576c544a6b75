import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { styles } from './ScrollContent.styles';

interface ScrollContentProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The scrolling body of a screen, with the standard gutter and gap. */
export function ScrollContent({ children, contentStyle }: ScrollContentProps) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}
