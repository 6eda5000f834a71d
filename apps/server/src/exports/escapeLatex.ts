const LATEX_ESCAPES: Record<string, string> = {
  "&": "\\&",
  "%": "\\%",
  "$": "\\$",
  "#": "\\#",
  "_": "\\_",
  // BibTeX counts `\{` when it balances braces, so an unpaired one would corrupt the entry.
  "{": "\\textbraceleft{}",
  "}": "\\textbraceright{}",
  "\\": "\\textbackslash{}",
  "~": "\\textasciitilde{}",
  "^": "\\textasciicircum{}",
  "<": "\\textless{}",
  ">": "\\textgreater{}",
};

/** Escapes LaTeX's special characters and its `--` ligature. Non-ASCII characters stay as UTF-8. */
export function escapeLatex(text: string): string {
  return text
    .replace(/[&%$#_{}\\~^<>]/g, (character) => LATEX_ESCAPES[character] ?? character)
    .replace(/-(?=-)/g, "-{}");
}
