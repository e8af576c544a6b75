import type {
  CompletedSession,
  LocalDate,
  RosarySession,
} from '../common/types';
import { getSteps } from './steps';

export function createSession(
  fields: Pick<RosarySession, 'id' | 'setId' | 'includeFatima'>,
  timestamp: number,
): RosarySession {
  return {
    ...fields,
    state: 'in_progress',
    startedAt: new Date(timestamp).toISOString(),
    completedAt: null,
    localDate: null,
    stepIndex: 0,
    durationMs: 0,
  };
}

export function isOnLastStep(session: RosarySession): boolean {
  return session.stepIndex === getSteps(session).length - 1;
}

/** Returns the index of the first step of `decade` (0 to 6). */
export function getDecadeStartIndex(
  session: RosarySession,
  decade: number,
): number {
  return getSteps(session).findIndex(step => step.decade === decade);
}

export function completeSession(
  session: RosarySession,
  timestamp: number,
  localDate: LocalDate,
): CompletedSession {
  const completedAt = new Date(timestamp).toISOString();
  return { ...session, state: 'completed', completedAt, localDate };
}

export function abandonSession(session: RosarySession): RosarySession {
  return { ...session, state: 'abandoned' };
}
