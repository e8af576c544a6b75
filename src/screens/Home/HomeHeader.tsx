import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { LocalDate } from '../../../libs/common/types';
import {
  AppText,
  Chip,
  IconButton,
  ScalePressable,
} from '../../../libs/components';
import { formatDate, formatDayCount } from '../../../libs/core/formatting';
import { selectStreaks } from '../../../libs/redux';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { styles } from './HomeHeader.styles';

export function HomeHeader({ today }: { today: LocalDate }) {
  const navigation = useNavigation();
  const streakLabel = formatDayCount(useFocusedSelector(selectStreaks).current);
  return (
    <View style={styles.header}>
      <View accessible role="heading">
        <AppText variant="overline" color="gold">
          {formatDate(today, 'EEEE')}
        </AppText>
        <AppText variant="heading">{formatDate(today, 'MMMM d')}</AppText>
      </View>
      <View style={styles.actions}>
        <ScalePressable
          aria-label={`Current streak: ${streakLabel}`}
          accessibilityHint="Opens Journey"
          onPress={() => navigation.navigate('Tabs', { screen: 'Journey' })}
          style={styles.streak}
        >
          <Chip icon="flame" label={streakLabel} />
        </ScalePressable>
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}
