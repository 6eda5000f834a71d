import { NUMBER_WORD, parseWholeNumber } from "../../text/numberWords";

/** Interchangeable words. The first of each group is its canonical form. */
const SYNONYM_GROUPS = [
  [
    "lower",
    "lowered",
    "lowers",
    "less",
    "fewer",
    "reduce",
    "reduced",
    "reduces",
    "decrease",
    "decreased",
    "decreases",
  ],
  ["higher", "greater", "more", "increase", "increased", "increases", "raise", "raised", "raises"],
  ["better", "improve", "improved", "improves"],
  ["worse", "worsen", "worsened", "worsens"],
  ["shorter", "shorten", "shortened", "shortens"],
  ["longer", "lengthen", "lengthened", "lengthens"],
  ["similar", "comparable"],
  ["associated", "linked"],
  ["may", "might"],
  ["but", "whereas", "although"],
  ["showed", "demonstrated", "revealed"],
  ["found", "observed", "seen", "noted"],
  ["required", "needed"],
  ["in", "with", "among"],
  ["%", "percent"],
];
const IGNORED_WORDS = new Set(
  "a an the is are was were has have had do does did group groups statistically".split(" "),
);

const TRANSITION =
  /^(?:however|moreover|furthermore|additionally|in addition|in conclusion|in summary), /i;
const LEAD_IN =
  /^(?:we|(?:our|the|this|these) (?:study|results|findings|data|analysis|meta-analysis)) (?:found|show(?:s|ed)?|demonstrate[sd]?|reveal(?:s|ed)?) that /i;
const COMPARISON =
  /\b(?:than|(?:as |when )?compared (?:with|to)|relative to|versus|vs\b\.?)(?: (?:in|with|among)\b)?/gi;
/** "Blood loss was lower with TXA", up to a comparison, a parenthesis or the end. */
const OUTCOME_FIRST_CLAUSE =
  /^(?<outcome>[\p{L} -]+?) (?:was|were|is|are) (?<effect>(?:not )?(?:statistically )?(?:significantly )?(?:lower|less|reduced|decreased|higher|greater|increased|better|worse|shorter|longer)) (?:with|in) (?<group>[\p{L} -]+?)(?= than | \(|\.?$)/u;
/** In a clause with one of these words, moving the group could change what the word applies to. */
const SCOPE_WORD =
  /\b(?:and|or|but|nor|no|not|neither|only|if|when|while|whereas|although|that|whether|was|were)\b/i;
const IGNORED_PUNCTUATION = /(?<=[\p{L}\d])[-‐](?=\p{L})|\.$/gu;
/** A number, a word, or one symbol. Punctuation counts, since a comma can detach a negation. */
const TOKEN = /[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?|\d*\.\d+|\d+|\p{L}+|\S/gu;
const NUMBER_WORD_TOKEN = new RegExp(`^${NUMBER_WORD}$`);

/** Rewrites "Y was lower with X" as "X lower Y", the word order of "X reduced Y". */
function normalizeWordOrder(text: string): string {
  const { outcome, group } = OUTCOME_FIRST_CLAUSE.exec(text)?.groups ?? {};
  if (!outcome || SCOPE_WORD.test(`${outcome} ${group}`)) return text;
  return text.replace(OUTCOME_FIRST_CLAUSE, "$<group> $<effect> $<outcome>");
}

function normalizeToken(token: string, index: number): string {
  // After the first word, "A" is a label, as in "group A", and not an article.
  if (token === "A" && index > 0) return token;
  const term = token.toLowerCase().replace(/[−–]/, "-");
  if (/\d/.test(term)) return String(Number(term.replaceAll(",", "")));
  if (NUMBER_WORD_TOKEN.test(term)) return String(parseWholeNumber(term));
  return SYNONYM_GROUPS.find((group) => group.includes(term))?.[0] ?? term;
}

/** Reduces `sentence` to the ordered terms that carry its claim, each in canonical form. */
export function extractClaimTerms(sentence: string): string[] {
  const claim = sentence.replace(TRANSITION, "").replace(LEAD_IN, "").replace(COMPARISON, "than");
  const tokens = normalizeWordOrder(claim).replace(IGNORED_PUNCTUATION, " ").match(TOKEN) ?? [];
  return tokens.map(normalizeToken).filter((term) => !IGNORED_WORDS.has(term));
}
