import { useContentSize, useTextScale } from '../../../libs/components';

/** At this width and text scale 1, no line of a history row wraps. */
const MIN_SINGLE_LINE_WIDTH = 340;
/** The emblem, or the two text lines at scale 1. */
const CONTENT_HEIGHT = 40;
/** The vertical padding and the separator. */
const FRAME_HEIGHT = 21;

/**
 * Returns a `getItemLayout` if all rows have one height. Without it, the list
 * discards its measurements after a deletion and mounts extra rows.
 */
export function useHistoryItemLayout() {
  const textScale = Math.max(1, useTextScale());
  const { width } = useContentSize();
  if (width / textScale < MIN_SINGLE_LINE_WIDTH) {
    return undefined;
  }
  const length = CONTENT_HEIGHT * textScale + FRAME_HEIGHT;
  return (_: unknown, index: number) => ({
    length,
    offset: length * index,
    index,
  });
}
