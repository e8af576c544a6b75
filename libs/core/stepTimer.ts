const MAX_STEP_DURATION_MS = 5 * 60 * 1000;

/** Measures how long the current step has been on screen. */
export interface StepTimer {
  /** Time accumulated before the latest pause. */
  elapsedMs: number;
  /** Timestamp of the latest start, or null while paused. */
  runningSince: number | null;
}

/** Returns a value from 0 to five minutes, whatever the clock did. */
export function getElapsedMs(timer: StepTimer, timestamp: number): number {
  const runningMs =
    timer.runningSince === null
      ? 0
      : Math.max(0, timestamp - timer.runningSince);
  return Math.min(timer.elapsedMs + runningMs, MAX_STEP_DURATION_MS);
}

export function setTimerRunning(
  timer: StepTimer,
  isRunning: boolean,
  timestamp: number,
): StepTimer {
  return {
    elapsedMs: getElapsedMs(timer, timestamp),
    runningSince: isRunning ? timestamp : null,
  };
}

/** Sets the elapsed time to 0. A paused timer stays paused. */
export function resetTimer(timer: StepTimer, timestamp: number): StepTimer {
  return {
    elapsedMs: 0,
    runningSince: timer.runningSince === null ? null : timestamp,
  };
}
