import { useEffect } from 'react';
import { getHandsFreeDelayMs } from '../../../libs/core/pacing';
import {
  selectCurrentStep,
  selectSettings,
  useAppSelector,
} from '../../../libs/redux';

const REPORT_INTERVAL_MS = 2000;

/** While mounted, reports the elapsed fraction of each step's hands-free time. */
export function ReadingProgress({
  onProgress,
}: {
  onProgress(fraction: number): void;
}) {
  const step = useAppSelector(selectCurrentStep);
  const settings = useAppSelector(selectSettings);
  useEffect(() => {
    if (!step) {
      return;
    }
    const delayMs = getHandsFreeDelayMs(step, settings);
    let elapsedMs = 0;
    const interval = setInterval(() => {
      elapsedMs += REPORT_INTERVAL_MS;
      onProgress(elapsedMs / delayMs);
    }, REPORT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [onProgress, settings, step]);
  return null;
}
