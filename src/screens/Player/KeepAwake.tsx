import { useEffect, useState } from 'react';
import { selectCurrentStep, useAppSelector } from '../../../libs/redux';
import { useServices } from '../../hooks/useServices';

const IDLE_TIMEOUT_MS = 10 * 60 * 1000;

/** Keeps the screen on while mounted, until the step is unchanged for ten minutes. */
export function KeepAwake() {
  const { setKeepAwake } = useServices();
  const step = useAppSelector(selectCurrentStep);
  const [isIdle, setIsIdle] = useState(false);

  useEffect(() => {
    setIsIdle(false);
    const timeout = setTimeout(() => setIsIdle(true), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [step]);

  useEffect(() => {
    if (!isIdle) {
      setKeepAwake(true);
      return () => setKeepAwake(false);
    }
  }, [isIdle, setKeepAwake]);

  return null;
}
