import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { TabBarItem } from './TabBarItem';
import { TABS } from './tabs';
import { styles } from './TabBar.styles';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.items}>
        {TABS.map((tab, index) => (
          <TabBarItem
            key={tab.name}
            tab={tab}
            isSelected={index === state.index}
            onSelect={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}
