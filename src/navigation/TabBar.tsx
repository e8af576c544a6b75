import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, View } from 'react-native';
import { TabBarItem } from './TabBarItem';
import { TABS } from './tabs';
import { styles } from './TabBar.styles';

// VoiceOver announces tabs only inside the iOS-only `tabbar` role.
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View
        accessibilityRole={TAB_LIST_ROLE}
        collapsable={false}
        style={styles.items}
      >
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
