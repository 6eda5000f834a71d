/** From an opening bracket to just past its closing one. */
export interface BracketSpan {
  start: number;
  end: number;
}

const BRACKET = /[()[\]]/g;

/** The outermost pairs of round or square brackets, in order. A stray bracket is plain text. */
export function findBrackets(text: string): BracketSpan[] {
  const spans: BracketSpan[] = [];
  const open: number[] = [];
  BRACKET.lastIndex = 0;
  while (BRACKET.test(text)) {
    const end = BRACKET.lastIndex;
    if (text[end - 1] === "(" || text[end - 1] === "[") {
      open.push(end - 1);
      continue;
    }
    const start = open.pop();
    if (start === undefined) continue;
    while ((spans.at(-1)?.start ?? -1) > start) spans.pop();
    spans.push({ start, end });
  }
  return spans;
}

export function isInsideBrackets(spans: BracketSpan[], index: number): boolean {
  return spans.some(({ start, end }) => start < index && index < end);
}
