import type { RosarySession, SetId } from '../../common/types';
import { getEyesClosedCue } from '../../core/hapticCues';
import {
  abandonSession,
  completeSession,
  createSession,
  getDecadeStartIndex,
  isOnLastStep,
} from '../../core/session';
import { getCurrentStep } from '../../core/steps';
import { getElapsedMs } from '../../core/stepTimer';
import { createUuid } from '../../core/uuid';
import { addCompletedSession } from '../actions';
import { selectInProgress } from '../selectors';
import { clearInProgress, setInProgress } from '../slices/session';
import type { AppThunk } from '../store';
import { runCommand } from './commands';
import { refreshToday } from './lifecycle';

const saveInProgress =
  (session: RosarySession): AppThunk =>
  async (dispatch, _, { repositories, clock }) => {
    await repositories.sessions.saveSession(session);
    dispatch(setInProgress({ session, timestamp: clock.getTimestamp() }));
  };

const saveCompletion =
  (session: RosarySession, timestamp: number): AppThunk =>
  async (dispatch, _, { repositories, clock }) => {
    const completed = completeSession(
      session,
      timestamp,
      clock.getLocalDate(timestamp),
    );
    await repositories.sessions.saveSession(completed);
    dispatch(refreshToday());
    dispatch(addCompletedSession(completed));
  };

/**
 * Queues a command for the session in progress, if there is one when its turn
 * comes. `session.durationMs` includes the current step up to `pressedAt`.
 */
const runSessionCommand =
  (
    createCommand: (session: RosarySession, pressedAt: number) => AppThunk,
  ): AppThunk =>
  (dispatch, getState, { clock }) => {
    const pressedAt = clock.getTimestamp();
    return dispatch(
      runCommand(async () => {
        const { inProgress, stepTimer } = getState().session;
        if (inProgress) {
          const durationMs =
            inProgress.durationMs + getElapsedMs(stepTimer, pressedAt);
          await dispatch(
            createCommand({ ...inProgress, durationMs }, pressedAt),
          );
        }
      }),
    );
  };

interface StartOptions {
  setId: SetId;
  /** The session that the user agreed to discard. Any other one is kept. */
  discardedSessionId?: string;
  /** Called after the write succeeds, which may be on a retry. */
  onStarted(): void;
}

export const startSession = ({
  setId,
  discardedSessionId,
  onStarted,
}: StartOptions) =>
  runCommand(async (dispatch, getState, { clock }) => {
    const inProgress = selectInProgress(getState());
    if (!inProgress || inProgress.id === discardedSessionId) {
      const { includeFatima } = getState().settings;
      const fields = { id: createUuid(), setId, includeFatima };
      await dispatch(
        saveInProgress(createSession(fields, clock.getTimestamp())),
      );
    }
    onStarted();
  });

interface AdvanceOptions {
  isEyesClosed?: boolean;
  /** If set, the command does nothing once the session has left this step. */
  expectedStepIndex?: number;
}

export const goToNextStep = ({
  isEyesClosed,
  expectedStepIndex,
}: AdvanceOptions = {}) =>
  runSessionCommand(
    (session, pressedAt) =>
      async (dispatch, getState, { haptics }) => {
        if (
          expectedStepIndex !== undefined &&
          expectedStepIndex !== session.stepIndex
        ) {
          return;
        }
        if (isOnLastStep(session)) {
          await dispatch(saveCompletion(session, pressedAt));
        } else {
          await dispatch(
            saveInProgress({ ...session, stepIndex: session.stepIndex + 1 }),
          );
        }
        if (getState().settings.haptics) {
          const advanced = selectInProgress(getState());
          const cue =
            isEyesClosed && advanced
              ? getEyesClosedCue(getCurrentStep(advanced))
              : 'light';
          haptics[cue]();
        }
      },
  );

export const goToPreviousStep = () =>
  runSessionCommand(session =>
    saveInProgress({
      ...session,
      stepIndex: Math.max(0, session.stepIndex - 1),
    }),
  );

export const goToDecade = (decade: number) =>
  runSessionCommand(session =>
    saveInProgress({
      ...session,
      stepIndex: getDecadeStartIndex(session, decade),
    }),
  );

export const discardSession = (onDiscarded: () => void) =>
  runSessionCommand(session => async (dispatch, _, { repositories }) => {
    await repositories.sessions.saveSession(abandonSession(session));
    dispatch(clearInProgress());
    onDiscarded();
  });
