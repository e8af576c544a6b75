import { memo } from 'react';
import { Platform, View } from 'react-native';
import Animated from 'react-native-reanimated';
import {
  AppText,
  Glyph,
  ScalePressable,
  useMotionDuration,
} from '../../libs/components';
import type { TabDefinition } from './tabs';
import { styles } from './TabBarItem.styles';

// iOS has no tab trait. VoiceOver calls a button inside a tab bar a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabBarItemProps {
  tab: TabDefinition;
  isSelected: boolean;
  onSelect(name: string): void;
}

export const TabBarItem = memo(function TabBarItemComponent({
  tab,
  isSelected,
  onSelect,
}: TabBarItemProps) {
  const transitionDuration = useMotionDuration(200);
  return (
    <ScalePressable
      role={TAB_ROLE}
      aria-label={tab.name}
      aria-selected={isSelected}
      onPress={() => onSelect(tab.name)}
      style={styles.item}
    >
      <View style={styles.icon}>
        <Glyph name={tab.icon} size={24} color="muted" />
      </View>
      <Animated.View
        style={[
          styles.disc,
          isSelected && styles.liftedDisc,
          { transitionProperty: ['transform', 'opacity'], transitionDuration },
        ]}
      >
        <Glyph name={tab.selectedIcon} size={24} color="onGold" />
      </Animated.View>
      <AppText variant="tabLabel" color={isSelected ? 'gold' : 'muted'}>
        {tab.name}
      </AppText>
    </ScalePressable>
  );
});
