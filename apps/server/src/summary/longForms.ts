const LOOK_BACK = 120;
const LINKING_WORD = /^(?:of|the|and|or|for|in|on|to|with|an?|after|by|at|from)$/i;
const CLAUSE_WORD =
  /\b(?:was|were|is|are|had|has|who|that|than|underwent|received|versus|vs|either|using|included?)\b/;
/** A title's "single-blind" is not what its "SB" stands for. */
const DESIGN_WORD = /blind|cent(?:er|re)|randomi|controlled|spective|study/;
const EPONYM =
  /^(?:Achilles|Harris|Oxford|Cobb|Kirschner|Latarjet|Bankart|Charlson|Constant|Lysholm|Tegner|Kellgren|Hounsfield|Schatzker|Ewing|Charcot|Dupuytren|Staphylococcus|Cutibacterium|Japanese|Chinese|American|\w+['’]s)\b/;

function isWordStart(text: string, index: number): boolean {
  return index === 0 || ' -/‐"“'.includes(text.charAt(index - 1));
}

/** Where the words begin whose initials are the letters, in any order: "hamstring tendon". */
function findByInitials(phrase: string, letters: string): number {
  let missing = letters;
  let end = phrase.length;
  for (let start = end - 1; start >= 0; start--) {
    if (!isWordStart(phrase, start)) continue;
    const word = phrase.slice(start, end);
    end = start - 1;
    if (LINKING_WORD.test(word)) continue;
    if (!missing.includes(phrase.charAt(start))) return -1;
    missing = missing.replace(phrase.charAt(start), "");
    if (!missing) return start;
  }
  return -1;
}

/** Schwartz and Hearst's rule: the letters occur in order, the first at the start of a word. */
function findByLetters(phrase: string, letters: string): number {
  let index = phrase.length;
  for (let position = letters.length - 1; position >= 0; position--) {
    do {
      index = index > 0 ? phrase.lastIndexOf(letters.charAt(position), index - 1) : -1;
    } while (position === 0 && index > 0 && !isWordStart(phrase, index));
    if (index < 0) return -1;
  }
  // Scattered letters can be found in any list, whose other items the abbreviation doesn't name.
  return phrase.includes(", ", index) ? -1 : index;
}

function findDefinition(abbreviation: string, text: string): number {
  for (let at = text.indexOf(abbreviation); at >= 0; at = text.indexOf(abbreviation, at + 1)) {
    const isOpened = text[at - 1] === "(" || text[at - 1] === "[";
    if (isOpened && /^(?: group)?[)\];,]/.test(text.slice(at + abbreviation.length))) return at - 1;
  }
  return -1;
}

/** The reverse order: "SSI (surgical site infection)". */
function findTrailingLongForm(abbreviation: string, text: string): string | null {
  const use = text.indexOf(`${abbreviation} (`);
  if (use < 0) return null;
  const phrase = /^[a-z -]+(?=\))/i.exec(text.slice(use + abbreviation.length + 2))?.[0] ?? "";
  return findByInitials(phrase.toLowerCase(), abbreviation.toLowerCase()) === 0 ? phrase : null;
}

function findByTitleInitials(title: string, letters: string): string | null {
  const words = title.toLowerCase();
  const parts = words.split(/[ -]/);
  const first = parts
    .map((part) => part.charAt(0) || " ")
    .join("")
    .indexOf(letters);
  if (first < 0) return null;
  const named = parts.slice(first, first + letters.length);
  const start = first === 0 ? 0 : parts.slice(0, first).join(" ").length + 1;
  const phrase = words.slice(start, start + named.join(" ").length).replace(/[.,:;?]$/, "");
  // Two initials meet by chance too often, unless they are hyphenated or name a graft.
  const isCertain = letters.length > 2 || /-| (?:tendon|bundle|\w*graft)$/.test(phrase);
  const isTerm =
    words[start - 1] !== "-" &&
    /^[a-z -]+$/.test(phrase) &&
    !named.some((part) => LINKING_WORD.test(part)) &&
    !DESIGN_WORD.test(phrase) &&
    !CLAUSE_WORD.test(phrase);
  return isCertain && isTerm ? phrase.replace("achilles", "Achilles") : null;
}

/** For letters that a paper uses without defining them: "SB" under "Single-bundle …". */
export function findInitialsInTitle(abbreviation: string, title: string): string | null {
  if (!/^[A-Z]{2,5}$/.test(abbreviation)) return null;
  const letters = abbreviation.toLowerCase();
  const phrase = findByTitleInitials(title, letters);
  if (phrase !== null || letters.length < 4) return phrase;
  // The first word may give two letters: "NeuroMuscular Electrical Stimulation".
  const compound = findByTitleInitials(title, letters.charAt(0) + letters.slice(2));
  return compound?.split(" ")[0]?.includes(letters.charAt(1), 1) ? compound : null;
}

/** The words that a text defines an abbreviation by, cased for the middle of a sentence. */
export function findLongForm(abbreviation: string, text: string): string | null {
  const bracket = findDefinition(abbreviation, text);
  if (bracket < 0) return findTrailingLongForm(abbreviation, text);
  const before = text
    .slice(Math.max(0, bracket - LOOK_BACK), bracket)
    .replace(/[^\S ]/g, " ")
    .trimEnd();
  const plain = before.replace(/ \([A-Z]{2,6}\)|["“”]/g, "");
  const phrase = plain.slice(Math.max(plain.lastIndexOf("("), plain.lastIndexOf("[")) + 1);
  const letters = abbreviation.replace(/s$|[^A-Za-z\d]/g, "").toLowerCase();
  const lowerCase = phrase.toLowerCase();
  // In "continuous ACB (CACB)" one word gives three of the letters.
  let start = /[A-Z]{2}s?$/.test(phrase) ? -1 : findByInitials(lowerCase, letters);
  // Initials out of order are a last resort: "tear at the musculotendinous junction (MTJ)".
  if (!letters.startsWith(lowerCase[start] ?? " "))
    start = Math.max(start, findByLetters(lowerCase, letters));
  if (start < 0) return null;
  // The whole of a hyphenated word, or "non-weight-bearing" would lose its negation.
  start = phrase.lastIndexOf(" ", start) + 1;

  const longForm = phrase.slice(start);
  const words = longForm.split(" ");
  const isPlausible =
    words.length <= letters.length + 3 &&
    !LINKING_WORD.test(words[0] ?? "") &&
    !/[()[\];:]|\. |^\S+, and /.test(longForm) &&
    !CLAUSE_WORD.test(longForm) &&
    !longForm.includes(abbreviation);
  if (!isPlausible) return null;
  const opensSentence = start === 0 || ".:?•➢➤»".includes(phrase.charAt(start - 2));
  const isName = EPONYM.test(longForm) || /^.[^a-z]|^\w+[A-Z]|[ -][A-Z][a-z]/.test(longForm);
  return opensSentence && !isName ? longForm.charAt(0).toLowerCase() + longForm.slice(1) : longForm;
}
