import { AppText } from '../../../libs/components';
import type { ColorName } from '../../../libs/styles';

/** A Scripture reference at the end of a parent `AppText`. */
export function InlineReference({
  reference,
  color,
}: {
  reference: string;
  color: ColorName;
}) {
  const unbreakableReference = reference.replaceAll(' ', '\u00a0');
  return (
    <AppText variant="caption" color={color} isNested>
      {`  ${unbreakableReference}`}
    </AppText>
  );
}
