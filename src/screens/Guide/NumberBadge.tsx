import { View } from 'react-native';
import { AppText } from '../../../libs/components';
import { styles } from './NumberBadge.styles';

export function NumberBadge({ value }: { value: number }) {
  return (
    <View style={styles.badge}>
      <AppText variant="tabLabel" color="onGold">
        {value}
      </AppText>
    </View>
  );
}
