interface TextLine {
  text: string;
  /** "V. " on a versicle or "R. " on a response. */
  marker?: string;
  /** A rubric is an instruction, such as "Before meals", and is not prayed. */
  isRubric: boolean;
}

function parseLine(line: string): TextLine {
  if (line.startsWith('[')) {
    return { text: line.slice(1, -1), isRubric: true };
  }
  const marker = /^[VR]\. /.exec(line)?.[0];
  return { text: line.slice(marker?.length), marker, isRubric: false };
}

/** Splits `Prayer.text` into paragraphs of lines. */
export function parsePrayerText(text: string): TextLine[][] {
  return text
    .split('\n\n')
    .map(paragraph => paragraph.split('\n').map(parseLine));
}

const PREVIEW_LENGTH = 110;

/** Returns the start of the prayed words as one line, longer than any list row. */
export function getPreviewText(text: string): string {
  return parsePrayerText(text)
    .flat()
    .filter(line => !line.isRubric)
    .map(line => line.text)
    .join(' ')
    .slice(0, PREVIEW_LENGTH);
}
