import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { MYSTERY_SETS } from '../../../libs/common/content';
import {
  ActionRow,
  RowGroup,
  Screen,
  ScreenTitle,
  ScrollContent,
} from '../../../libs/components';
import { getSetIdForDate } from '../../../libs/core/calendar';
import { selectToday, useAppSelector } from '../../../libs/redux';
import { useRosaryLauncher } from '../../hooks/useRosaryLauncher';
import { SetCard } from './SetCard';
import { styles } from './RosaryScreen.styles';

export function RosaryScreen() {
  const navigation = useNavigation();
  const todaysSetId = getSetIdForDate(useAppSelector(selectToday));
  const { startRosary, discardDialog } = useRosaryLauncher();
  return (
    <Screen hasTabBar>
      <ScrollContent>
        <ScreenTitle
          title="The Rosary"
          subtitle="Choose the mysteries to pray."
        />
        <View style={styles.grid}>
          {MYSTERY_SETS.map(set => (
            <SetCard
              key={set.id}
              set={set}
              isToday={set.id === todaysSetId}
              onPress={() => startRosary(set.id)}
            />
          ))}
        </View>
        <RowGroup>
          <ActionRow
            icon="help"
            title="How to pray the Rosary"
            caption="New to it? Start here."
            onPress={() => navigation.navigate('Guide')}
          />
        </RowGroup>
      </ScrollContent>
      {discardDialog}
    </Screen>
  );
}
