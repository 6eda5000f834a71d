function alphabet(plain: string, shifted: string): Map<string, string> {
  return new Map([...plain].map((character, index) => [character, shifted.charAt(index)]));
}

const RAISED = alphabet("0123456789+-−–‐=()", "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁻⁼⁽⁾");
const LOWERED = alphabet("0123456789+-−–‐=()", "₀₁₂₃₄₅₆₇₈₉₊₋₋₋₋₌₍₎");
const READS_WELL_ON_THE_LINE = /^(?:st|nd|rd|th|[^\p{L}\p{N}]+)$/u;

/** "10⁻³" where Unicode has the characters, otherwise "kg^0.75" or "e^(-kt)". */
export function superscript(text: string): string {
  return insideSpaces(text, (script) => {
    const raised = shift(script, RAISED);
    if (raised) return raised;
    return READS_WELL_ON_THE_LINE.test(script) ? script : `^${grouped(script)}`;
  });
}

/** "CO₂" where Unicode has the characters, otherwise "Cmax" or "F_0.5". */
export function subscript(text: string): string {
  return insideSpaces(text, (script) => {
    const lowered = shift(script, LOWERED);
    if (lowered) return lowered;
    return /\p{L}/u.test(script) ? script : `_${grouped(script)}`;
  });
}

/** Brackets a term of several parts, so that an operator beside it applies to all of it. */
export function grouped(term: string): string {
  return /^(?:[\p{L}\p{N}.]*|\([^()]*\))$/u.test(term) ? term : `(${term})`;
}

function shift(text: string, shifted: Map<string, string>): string | null {
  const characters = [...text].map((character) => shifted.get(character));
  return characters.includes(undefined) ? null : characters.join("");
}

/** Publishers often leave the space between two words inside the tag. */
function insideSpaces(text: string, rewrite: (script: string) => string): string {
  return text.replace(/\S(?:[^]*\S)?/, rewrite);
}
