import { AppText } from '../AppText/AppText';
import { Glyph } from '../Glyph/Glyph';
import { Row, type RowProps } from '../Row/Row';
import { ScalePressable } from '../ScalePressable/ScalePressable';

interface ActionRowProps extends Omit<RowProps, 'trailing'> {
  value?: string;
  onPress(): void;
}

export function ActionRow({ value, onPress, ...rowProps }: ActionRowProps) {
  const { title, caption, isDestructive } = rowProps;
  const trailing = (
    <>
      {value !== undefined && (
        <AppText variant="label" color="muted">
          {value}
        </AppText>
      )}
      {!isDestructive && (
        <Glyph name="chevron-forward" size={16} color="muted" />
      )}
    </>
  );
  return (
    <ScalePressable
      aria-label={value === undefined ? title : `${title}, ${value}`}
      accessibilityHint={caption}
      onPress={() => onPress()}
    >
      <Row {...rowProps} trailing={trailing} />
    </ScalePressable>
  );
}
