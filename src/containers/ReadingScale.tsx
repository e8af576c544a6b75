import type { ReactNode } from 'react';
import {
  TextScaleContext,
  useContentSize,
  useTextScale,
} from '../../libs/components';
import { useAppSelector } from '../../libs/redux';
import { TEXT_SIZE_SCALES } from '../../libs/styles';

const DESIGN_WIDTH = 390;
const MIN_WIDTH_SCALE = 0.85;

/** Combines the system font scale, the Text size setting and the screen width. */
export function useReadingScale(): number {
  const textSize = useAppSelector(state => state.settings.textSize);
  const widthScale = Math.max(
    MIN_WIDTH_SCALE,
    Math.min(1, useContentSize().width / DESIGN_WIDTH),
  );
  return useTextScale() * TEXT_SIZE_SCALES[textSize] * widthScale;
}

/** Applies the reading scale to all text in `children`. */
export function ReadingScale({ children }: { children: ReactNode }) {
  return (
    <TextScaleContext value={useReadingScale()}>{children}</TextScaleContext>
  );
}
