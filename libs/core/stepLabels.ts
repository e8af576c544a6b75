import { getMysterySet } from '../common/content';
import type { RosarySession } from '../common/types';
import { DECADE_COUNT } from './beads';
import {
  CLOSING_DECADE,
  getCurrentStep,
  OPENING_DECADE,
  type Step,
} from './steps';

export function getDecadeCaption(decade: number): string {
  switch (decade) {
    case OPENING_DECADE:
      return 'Opening';
    case CLOSING_DECADE:
      return 'Closing';
    default:
      return 'Decade';
  }
}

/** Names what `Step.count` counts in `decade`. */
export function getCountCaption(decade: number): string {
  return decade === CLOSING_DECADE ? 'Prayer' : 'Hail Mary';
}

/** Returns "Opening", "Closing" or, for example, "Decade 3 of 5". */
export function formatDecade({ decade, mystery }: Step): string {
  const caption = getDecadeCaption(decade);
  return mystery ? `${caption} ${decade} of ${DECADE_COUNT}` : caption;
}

export function formatCount({ count, countTotal }: Step): string {
  return `${count} of ${countTotal}`;
}

/** Returns, for example, "Decade 3 of 5, Hail Mary 6 of 10". */
export function formatPosition(step: Step): string {
  const countSuffix = step.kind === 'hailMary' ? ` ${formatCount(step)}` : '';
  return `${formatDecade(step)}, ${step.title}${countSuffix}`;
}

/** Returns, for example, "Joyful Mysteries · Decade 3, Hail Mary 6". */
export function formatSessionPosition(session: RosarySession): string {
  const { decade, mystery, kind, title, count } = getCurrentStep(session);
  const decadeLabel = getDecadeCaption(decade) + (mystery ? ` ${decade}` : '');
  const countSuffix = kind === 'hailMary' ? `, ${title} ${count}` : '';
  return `${getMysterySet(session.setId).name} · ${decadeLabel}${countSuffix}`;
}
