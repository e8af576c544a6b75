import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Glyph, type GlyphName } from '../Glyph/Glyph';
import { styles } from './Chip.styles';

export function Chip({ label, icon }: { label: string; icon?: GlyphName }) {
  return (
    <View style={styles.chip}>
      {icon && <Glyph name={icon} size={16} color="gold" />}
      <AppText variant="label" isCentered style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}
