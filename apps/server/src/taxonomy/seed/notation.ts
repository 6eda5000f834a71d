import type { JournalDefinition, SubspecialtyDefinition } from "../taxonomy";

export type SeedSubspecialty = Omit<SubspecialtyDefinition, "order">;

/** Entries end at a semicolon or a line's end. "hip|knee pain" is "hip pain" and "knee pain". */
export function list(text: string): string[] {
  return splitTrimmed(text, /[;\n]/).flatMap((entry) =>
    entry
      .split(" ")
      .map((word) => word.split("|"))
      .reduce((heads, words) => heads.flatMap((head) => words.map((word) => `${head} ${word}`))),
  );
}

/** A PubMed group that matches any entry of a list in one field. */
export function inField(tag: "ti" | "tiab" | "majr", text: string): string {
  const quoted = list(text).map((term) => (/^[\w*]+$/.test(term) ? term : `"${term}"`));
  return `(${anyOf(...quoted.map((term) => `${term}[${tag}]`))})`;
}

export function anyOf(...clauses: string[]): string {
  return clauses.join(" OR ");
}

/** Grouped, because PubMed gives AND no precedence over OR. */
export function allOf(...clauses: string[]): string {
  return `(${clauses.join(" AND ")})`;
}

/** One journal a line: name | abbreviation | NLM id | ISSNs | subspecialties. */
export function journalTable(
  shared: Pick<JournalDefinition, "scope" | "historical">,
  table: string,
): JournalDefinition[] {
  return splitTrimmed(table, /\n/).map((line) => {
    const [name = "", abbreviation = "", id = "", issns = "", ids = ""] = splitTrimmed(line, /\|/);
    return {
      id,
      name,
      abbreviation,
      issns: splitTrimmed(issns, / /),
      subspecialtyIds: splitTrimmed(ids, / /),
      ...shared,
    };
  });
}

function splitTrimmed(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}
