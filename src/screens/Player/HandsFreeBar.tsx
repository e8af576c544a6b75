import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { AppText, IconButton } from '../../../libs/components';
import { getHandsFreeDelayMs } from '../../../libs/core/pacing';
import { isOnLastStep } from '../../../libs/core/session';
import { getCurrentStep } from '../../../libs/core/steps';
import {
  goToNextStep,
  selectInProgress,
  selectSettings,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';
import { MAX_SCALES } from '../../../libs/styles';
import { FILL_ANIMATION, styles } from './HandsFreeBar.styles';

interface HandsFreeBarProps {
  /** Set by the pause button. */
  isPaused: boolean;
  /** Set while the user cannot follow the player, for example under a sheet. */
  isSuspended: boolean;
  isEyesClosed: boolean;
  onPausedChange(isPaused: boolean): void;
}

/** Advances the player on a timer. After a pause, the step gets its full time again. */
export function HandsFreeBar({
  isPaused,
  isSuspended,
  isEyesClosed,
  onPausedChange,
}: HandsFreeBarProps) {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectInProgress);
  const settings = useAppSelector(selectSettings);
  const isMotionReduced = useReducedMotion();
  const stepIndex = session?.stepIndex;
  const hasNextStep = session !== null && !isOnLastStep(session);
  const isRunning = hasNextStep && !isPaused && !isSuspended;
  const delayMs = isRunning
    ? getHandsFreeDelayMs(getCurrentStep(session), settings)
    : null;

  useEffect(() => {
    if (delayMs !== null) {
      const timeout = setTimeout(
        () =>
          dispatch(
            goToNextStep({ isEyesClosed, expectedStepIndex: stepIndex }),
          ),
        delayMs,
      );
      return () => clearTimeout(timeout);
    }
  }, [delayMs, dispatch, isEyesClosed, stepIndex]);

  const runningStatus = isPaused ? 'Paused' : 'Hands-free';
  return (
    <View style={styles.bar}>
      <View style={styles.status}>
        <AppText
          variant="caption"
          color={isEyesClosed ? 'dim' : 'muted'}
          maxScale={MAX_SCALES.constrained}
        >
          {hasNextStep ? runningStatus : 'Tap to finish'}
        </AppText>
        <View style={styles.track}>
          {delayMs !== null && !isMotionReduced && (
            <Animated.View
              key={stepIndex}
              style={[
                styles.progress,
                isEyesClosed && styles.dimProgress,
                FILL_ANIMATION,
                { animationDuration: delayMs },
              ]}
            />
          )}
        </View>
      </View>
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Continue' : 'Pause'}
        color={isEyesClosed ? 'dim' : 'gold'}
        disabled={!hasNextStep}
        onPress={() => onPausedChange(!isPaused)}
      />
    </View>
  );
}
