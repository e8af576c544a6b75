import type { Pace, Settings } from '../common/types';
import type { Step } from './steps';

/** `steady` gives about 20 minutes for the prayers of one Rosary. */
const MS_PER_WORD: Record<Pace, number> = {
  slow: 470,
  steady: 370,
  brisk: 280,
};
const PAUSE_BETWEEN_STEPS_MS = 1000;

function countWords(text = ''): number {
  return text.match(/\S+/g)?.length ?? 0;
}

/** Returns how long hands-free mode stays on `step`. */
export function getHandsFreeDelayMs(
  step: Step,
  { pace, beadScripture }: Pick<Settings, 'pace' | 'beadScripture'>,
): number {
  let wordCount = countWords(step.text) + countWords(step.intention);
  if (step.kind === 'announcement') {
    wordCount += countWords(step.title) + countWords(step.mystery?.title);
  }
  if (beadScripture) {
    wordCount += countWords(step.verse?.text);
  }
  return wordCount * MS_PER_WORD[pace] + PAUSE_BETWEEN_STEPS_MS;
}
