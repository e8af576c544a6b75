import { useReducedMotion } from 'react-native-reanimated';

/** Returns `durationMs`, or 0 if the system asks for reduced motion. */
export function useMotionDuration(durationMs: number): number {
  return useReducedMotion() ? 0 : durationMs;
}
