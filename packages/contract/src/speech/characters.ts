import { applyReplacements, type Replacement } from "./replacements";

/** In code point order from α. Sigma has two code points. */
const GREEK_LETTER_NAMES = `alpha beta gamma delta epsilon zeta eta theta iota kappa lambda mu nu xi
  omicron pi rho sigma sigma tau upsilon phi chi psi omega`.split(/\s+/);

/** Characters whose meaning NFKD would change. */
const BEFORE_DECOMPOSITION: Replacement[] = [
  [/[®™©]|\(TM\)/g, ""],
  // MathML leaves a LaTeX copy after the formula's text.
  [/\$[^$ ]*[{\\][^$]*\$/g, ""],
  [/[º˚]/g, "°"],
  [/≠/g, " not equal to "],
  [/(\d)(?=[⁻⁰¹²³⁴-⁹])/g, "$1^"],
  [/(\d) ?½/g, "$1.5"],
  // A thin or non-breaking space as the thousands separator.
  [/(\d)[\u00a0\u2008\u2009\u202f](?=\d{3}\b)/g, "$1,"],
];

const AFTER_DECOMPOSITION: Replacement[] = [
  [/[\u0300-\u036f]/g, ""],
  [/[‐‑‒–−]/g, "-"],
  [/—|(?<=[A-Za-z ])--(?=[A-Za-z ])/g, ", "],
  [/[‘’]/g, "'"],
  [/[∼≈]/g, "~"],
  [/∆/g, "Δ"],
  [/\+ ?\/ ?-/g, "±"],
  [/<(?:\/| ?or ?)?=|[⩽≦]/g, "≤"],
  [/>(?:\/| ?or ?)?=|[⩾≧]/g, "≥"],
  [/(?<![\d.,])0,(?=\d+(?![\d.]))/g, "0."],
  [/(\d)·(?=\d)/g, "$1."],
  [/(?<![\w.)%])\.(?=\d)/g, "0."],
];

/** Reduces the variants of spaces, dashes, signs and decimals to one form each. */
export function normalizeCharacters(text: string): string {
  const decomposed = applyReplacements(text, BEFORE_DECOMPOSITION).normalize("NFKD");
  return applyReplacements(decomposed, AFTER_DECOMPOSITION);
}

export function expandGreekLetters(text: string): string {
  return text.replace(/[Α-ΡΣ-Ωα-ω]/g, (letter) => {
    const index = letter.toLowerCase().charCodeAt(0) - "α".charCodeAt(0);
    return ` ${GREEK_LETTER_NAMES[index]} `;
  });
}
