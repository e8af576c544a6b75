import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { SAMPLE_NAMES } from '../samples/samples';

export type PreviewOptions = ReturnType<typeof parsePreviewOptions>;

function parseChoice<Choice extends string>(
  parameters: URLSearchParams,
  name: string,
  choices: readonly Choice[],
): Choice | undefined {
  const value = parameters.get(name);
  const choice = choices.find(
    candidate => candidate === value?.trim().toLowerCase(),
  );
  if (value !== null && choice === undefined) {
    throw new Error(
      `URL parameter ${name}="${value}" must be one of: ${choices.join(', ')}.`,
    );
  }
  return choice;
}

function parseDate(value: string | null): Date | undefined {
  if (value === null) {
    return undefined;
  }
  const date = parseISO(
    value.includes('T') ? value.trim() : `${value.trim()}T09:00`,
  );
  if (!isValid(date)) {
    throw new Error(
      `URL parameter date="${value}" must be YYYY-MM-DD or YYYY-MM-DDTHH:mm.`,
    );
  }
  return date;
}

/** docs/development.md describes each parameter. */
export function parsePreviewOptions(parameters: URLSearchParams) {
  return {
    sample: parseChoice(parameters, 'sample', SAMPLE_NAMES),
    date: parseDate(parameters.get('date')),
    permission:
      parseChoice(parameters, 'permission', ['granted', 'denied']) ?? 'granted',
    writes: parseChoice(parameters, 'writes', ['fail', 'flaky']),
    reads: parseChoice(parameters, 'reads', ['fail', 'slow']),
    fontScale: Number(
      parseChoice(parameters, 'fontScale', [
        '1',
        '1.15',
        '1.3',
        '1.5',
        '2',
        '3',
      ]) ?? 1,
    ),
  };
}
