const BASE_LETTER_COLLATOR = new Intl.Collator("en", { sensitivity: "base" });

export function splitName(name: string): string[] {
  return name.replace(/['’]/g, "").match(/[\p{L}\p{M}]+/gu) ?? [];
}

/** Ignores case and accents, including letters that don't decompose, such as "ø" and "æ". */
export function isSameWord(left: string, right: string): boolean {
  return BASE_LETTER_COLLATOR.compare(left, right) === 0;
}
