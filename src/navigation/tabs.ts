import type { ComponentType } from 'react';
import type { GlyphName } from '../../libs/components';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { JourneyScreen } from '../screens/Journey/JourneyScreen';
import { PrayersScreen } from '../screens/Prayers/PrayersScreen';
import { RosaryScreen } from '../screens/Rosary/RosaryScreen';
import type { TabParamList } from './routes';

export interface TabDefinition {
  name: keyof TabParamList;
  component: ComponentType;
  icon: GlyphName;
  selectedIcon: GlyphName;
}

export const TABS: readonly TabDefinition[] = [
  {
    name: 'Home',
    component: HomeScreen,
    icon: 'home-outline',
    selectedIcon: 'home',
  },
  {
    name: 'Rosary',
    component: RosaryScreen,
    icon: 'rosary',
    selectedIcon: 'rosary',
  },
  {
    name: 'Prayers',
    component: PrayersScreen,
    icon: 'book-outline',
    selectedIcon: 'book',
  },
  {
    name: 'Journey',
    component: JourneyScreen,
    icon: 'footsteps-outline',
    selectedIcon: 'footsteps',
  },
];
