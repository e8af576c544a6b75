import { useEffect } from 'react';
import { setStepTimerRunning, useAppDispatch } from '../../../libs/redux';
import { useServices } from '../../hooks/useServices';

/** Counts time in prayer only while the player is mounted and `isVisible`. */
export function useStepTimer(isVisible: boolean) {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  useEffect(() => {
    function setRunning(isRunning: boolean) {
      dispatch(
        setStepTimerRunning({ isRunning, timestamp: clock.getTimestamp() }),
      );
    }
    setRunning(isVisible);
    return () => setRunning(false);
  }, [clock, dispatch, isVisible]);
}
