import { View } from 'react-native';
import { Card, Statistic, useIsLargeText } from '../../../libs/components';
import { selectStreaks } from '../../../libs/redux';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { styles } from './JourneyStatistics.styles';

export function JourneyStatistics({ rosaryCount }: { rosaryCount: number }) {
  const { current, longest } = useFocusedSelector(selectStreaks);
  const isLargeText = useIsLargeText();
  const tileStyle = [styles.tile, isLargeText && styles.wideTile];
  return (
    <View style={styles.tiles}>
      <Card style={tileStyle}>
        <Statistic
          testID="current-streak"
          value={current}
          label="Current streak"
        />
      </Card>
      <Card style={tileStyle}>
        <Statistic
          testID="longest-streak"
          value={longest}
          label="Longest streak"
        />
      </Card>
      <Card style={tileStyle}>
        <Statistic
          testID="total-rosaries"
          value={rosaryCount}
          label="Total Rosaries"
        />
      </Card>
    </View>
  );
}
