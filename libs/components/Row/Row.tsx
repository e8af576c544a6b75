import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { useIsLargeText } from '../AppText/TextScaleContext';
import { Glyph, type GlyphName } from '../Glyph/Glyph';
import { styles } from './Row.styles';

export interface RowProps {
  title: string;
  titleVariant?: 'body' | 'title';
  caption?: string;
  icon?: GlyphName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** The layout of a grouped row. At large text it omits the leading decoration. */
export function Row({
  title,
  titleVariant,
  caption,
  icon,
  leading,
  trailing,
  isDestructive,
}: RowProps) {
  const isLargeText = useIsLargeText();
  const iconTile = icon && (
    <View style={styles.iconTile}>
      <Glyph name={icon} size={18} color={isDestructive ? 'danger' : 'gold'} />
    </View>
  );
  return (
    <View style={styles.row}>
      {!isLargeText && (leading ?? iconTile)}
      <View style={styles.labels}>
        <AppText
          variant={titleVariant}
          color={isDestructive ? 'danger' : 'text'}
        >
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}
