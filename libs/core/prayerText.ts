export interface TextBlock {
  /** A rubric is an instruction, such as "Before meals", and is not prayed. */
  kind: 'paragraph' | 'rubric';
  text: string;
}

/** Splits `Prayer.text` at blank lines and after each rubric line. */
export function parsePrayerText(text: string): TextBlock[] {
  return text
    .replaceAll(']\n', ']\n\n')
    .split(/\n{2,}/)
    .map(block =>
      block.startsWith('[')
        ? { kind: 'rubric', text: block.slice(1, -1) }
        : { kind: 'paragraph', text: block },
    );
}

/** Returns the first prayed line of `text`, without a versicle mark. */
export function getFirstLine(text: string): string {
  const [firstLine] = text.split('\n').filter(line => /^[^[]/.test(line));
  return firstLine.replace(/^V\. /, '').replace(/[,;:]$/, '…');
}
