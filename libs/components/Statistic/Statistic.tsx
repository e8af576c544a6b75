import { View } from 'react-native';
import { AppText } from '../AppText/AppText';

interface StatisticProps {
  value: string | number;
  label: string;
  /** Set on the value. */
  testID: string;
}

export function Statistic({ value, label, testID }: StatisticProps) {
  return (
    <View accessible>
      <AppText testID={testID} variant="heading" color="gold" isCentered>
        {value}
      </AppText>
      <AppText variant="caption" color="muted" isCentered>
        {label}
      </AppText>
    </View>
  );
}
