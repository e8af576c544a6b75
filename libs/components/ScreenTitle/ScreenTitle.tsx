import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { styles } from './ScreenTitle.styles';

export function ScreenTitle({
  title,
  subtitle,
}: {
  title: string;
  subtitle?: string;
}) {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {subtitle !== undefined && <AppText color="muted">{subtitle}</AppText>}
    </View>
  );
}
