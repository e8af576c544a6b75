import { createContext, useContext } from 'react';

/** The multiplier of every font size and line height in a subtree. */
export const TextScaleContext = createContext(1);

export const useTextScale = () => useContext(TextScaleContext);

const LARGE_TEXT_SCALE = 1.3;

/** True if side-by-side content should be stacked vertically. */
export const useIsLargeText = () => useTextScale() >= LARGE_TEXT_SCALE;
