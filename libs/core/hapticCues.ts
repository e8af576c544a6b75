import type { Haptics } from '../common/ports';
import { HAIL_MARYS_PER_DECADE } from './beads';
import type { Step } from './steps';

/** Returns the `Haptics` method that marks arrival on `step` with eyes closed. */
export function getEyesClosedCue(step: Step): keyof Haptics {
  if (step.kind === 'announcement') {
    return 'playDecadeStart';
  }
  if (step.kind === 'hailMary' && step.count === HAIL_MARYS_PER_DECADE) {
    return 'playDecadeEnd';
  }
  return 'light';
}
