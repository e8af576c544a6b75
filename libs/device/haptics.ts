import {
  trigger,
  triggerPattern,
  type HapticEvent,
  type HapticOptions,
} from 'react-native-haptic-feedback';
import type { Haptics } from '../common/ports';

const OPTIONS: HapticOptions = {
  // Otherwise Android's silent mode suppresses every vibration.
  ignoreAndroidSystemSettings: true,
  // Otherwise the patterns are silent before the iPhone 8.
  enableVibrateFallback: true,
};

function createPulse(startMs: number, durationMs: number): HapticEvent {
  return {
    type: 'continuous',
    time: startMs,
    duration: durationMs,
    intensity: 1,
    sharpness: 0.5,
  };
}

// The patterns differ in duration and pulse count, because many Android
// vibrators have no amplitude control.
const LONG_PULSE = [createPulse(0, 250)];
const DOUBLE_PULSE = [createPulse(0, 70), createPulse(220, 70)];

export const haptics: Haptics = {
  light: () => trigger('impactLight', OPTIONS),
  playDecadeEnd: () => triggerPattern(LONG_PULSE, OPTIONS),
  playDecadeStart: () => triggerPattern(DOUBLE_PULSE, OPTIONS),
};
