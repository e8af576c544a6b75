import { TextInput, View } from 'react-native';
import { Glyph, IconButton } from '../../../libs/components';
import { colors, MAX_SCALES } from '../../../libs/styles';
import { styles } from './SearchField.styles';

interface SearchFieldProps {
  value: string;
  onChangeText(value: string): void;
}

export function SearchField({ value, onChangeText }: SearchFieldProps) {
  return (
    <View style={styles.field}>
      <TextInput
        aria-label="Search prayers"
        placeholder="Search prayers"
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_SCALES.interface}
        placeholderTextColor={colors.muted}
        selectionColor={colors.gold}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Glyph name="search" size={18} color="muted" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            label="Clear"
            color="muted"
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}
