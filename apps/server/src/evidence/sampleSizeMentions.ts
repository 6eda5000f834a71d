import { NUMBER_WORD, WHOLE_NUMBER, parseWholeNumber } from "../text/numberWords";

/** A count of people in an abstract, and what its wording says that it counts. */
export interface Headcount {
  count: number;
  kind: "screened" | "total" | "followed" | "arm" | "part" | "described" | "plain";
}

const PEOPLE =
  "patients|participants|subjects|individuals|people|persons|adults|children|adolescents|infants|" +
  "athletes|players|runners|pitchers|dancers|volunteers|veterans|members|respondents|surgeons|" +
  "residents|students|women|men|males|females|controls|cases";
const NOT_A_MODIFIER =
  "of|in|to|for|with|the|a|and|or|were|was|had|on|at|by|from|among|than|all|when|as|" +
  "(?:year|month|week|day|hour|group|level|stage|point|time|center|type)s?|percent|mm|cm|mg";

const PEOPLE_WORD = new RegExp(` (?:${PEOPLE})\\b`, "g");
/** Read backwards from the noun, which is far cheaper than trying every word as a number. */
const COUNT_BEFORE = new RegExp(
  String.raw`(?<=(?:^|[\s(=[]|[a-z)]\.)(${WHOLE_NUMBER})((?: \([^()]{1,20}\))?(?: (?!(?:${NOT_A_MODIFIER}|${NUMBER_WORD})[ ‐]|[a-z]+ty-)[a-z][\w/-]*,?){0,4}))`,
  "iy",
);
const LEAD_IN = 50;
const CONTEXT = 170;
const SENTENCE_BREAK = /\. ?(?=[A-Z])|\. (?=\d)(?<!vs\. )/;

const NOT_A_COUNT =
  /(?:total of \d+ \w+,|\b(?:per|type|grade|stage|group|level|than|least|aged?|approximately|about|over|nearly)|[<>≥≤±]) ?$/i;
const YEAR_FOLLOWS =
  /(?:\b(?:in|and|to|from|through|until|since|[a-z]+(?:uary|ber)|march|april|may|june|july|august)|\d,) $/i;
const CALLED_TOTAL =
  /(?:total of|in total,?|in all,|overall,|altogether,?|\b(?:includ|enroll|recruit|review|analy[sz]|evaluat|stud[iy]|identifi|randomi[sz]|assign|compris|involv|examin|assess|follow|leav)(?:ed|(?<!, includ)ing|es)|(?:series|cohort|study|review|analysis|sample|records|charts|data|trial|consisted|conducted|performed) (?:of|on|from|in|with)) $/i;
const ENTERED =
  /^[^;]*?\b(?:(?:were|was|been) (?:\w+ly |then )?(?:includ|enroll|recruit|review|analy[sz]|studi|random|assign|allocat|divid|identifi|select|evaluat)|participated|met (?:the |our )?(?:inclusion|criteria|study)|comprised the)/;
const DESCRIBED =
  /^,? (?:who|with|under(?:going|went)|(?:were )?(?:treated|operated)|scheduled|aged|diagnosed|presenting|receiving|suffering)\b/;
const SCREENED = /^[^;,]*?\b(?:screen(?:ed|ing)|for eligibility|invited|approached)/;
const FOLLOWED =
  /^(?: \w+)? (?:completed|(?:were|was) (?:still )?available|remained (?:for|in|avail)|responded|returned (?:for|the)|attended|(?:were|was|could be) (?:followed|re-?examined|contacted|reached)|(?:had|with) (?:\S+ ){0,4}follow-up|had complete)/;
const LEFT_OUT = /^(?: \w+){0,3} (?:excluded|lost|died|withdrew|dropped|declined|refused)/;
const IN_AN_ARM =
  /^(?: were| was)?(?: \w+ed)? (?:(?:in|into|to) (?:the (?:\S+ ){1,4}(?:group|arm|cohort)(?<!(?:final|study|overall) cohort)|[Gg]roup |each|both)|each\b|per )/;
const ARM_OPENS =
  /(?:groups of|(?:control|separate|comparison|second) (?:group|cohort) of|\d and|(?:[Aa]fter|following) (?:\S+ ){0,2}matching,?|\bthe \S+ cohort,.*|group(?: \w{1,2})?(?:,| included| consisted of| comprised| had)|matched (?:\S+ )?(?:to|with)|compared (?:to|with)) $/i;
const AGAINST_ANOTHER = new RegExp(
  String.raw`^([^;:]*?)\b(?:and|versus|vs\.?|while|whereas|along with|(?:matched|compared) (?:\S+ ){0,3}(?:to|with)(?: \w+){0,4}) (${WHOLE_NUMBER}) (?:[\w-]+ ){0,3}?(?:${PEOPLE}|with|without|who|underwent|treated|received)\b`,
  "i",
);
const BREAKS_DOWN = new RegExp(
  String.raw`(?:,|including|whom|which|with|into|\bof) ${WHOLE_NUMBER} `,
  "i",
);

function kindOf(before: string, modifiers: string, after: string): Headcount["kind"] {
  const clause = after.replace(/ ?\([^()]*\)?/g, "");
  if (SCREENED.test(clause) || /screen(?:ed|ing) $/.test(before)) return "screened";
  if (LEFT_OUT.test(clause)) return "part";
  if (FOLLOWED.test(clause) || /(?:available|obtained|complete) (?:for|in|on) $/.test(before))
    return "followed";
  if (IN_AN_ARM.test(clause) || ARM_OPENS.test(before)) return "arm";
  const between = AGAINST_ANOTHER.exec(clause)?.[1];
  if (between !== undefined && !BREAKS_DOWN.test(between) && !ENTERED.test(between)) return "arm";
  if (/^ ?[([][\d.]+ ?%[)\]]/.test(modifiers.includes("%") ? modifiers : after)) {
    return ENTERED.test(clause.slice(0, 30)) ? "followed" : "part";
  }
  if (CALLED_TOTAL.test(before) || ENTERED.test(clause)) return "total";
  return DESCRIBED.test(clause) || /(?:Of|Among)(?: the)? $/.test(before) ? "described" : "plain";
}

const REMAINED =
  / (?:complet(?:ed|ing)|respon(?:ded|ses)|met |included|(?:were |was )(?:included|analy[sz]ed|available|evaluable|eligible)|had (?:\S+ ){0,3}follow-up)/g;
const NUMBER_BEFORE = new RegExp(
  String.raw`(?<=[\s(](${WHOLE_NUMBER})(?: \([^()]*\))?(?: of (?:the )?${WHOLE_NUMBER})?(?: (?:${PEOPLE}))?(?: \([^()]*\))?(?: who)?)`,
  "iy",
);

/** The counts, with or without a noun, of those who stayed in: "with 44 completing treatment". */
export function findRemainders(texts: string[]): number[] {
  const counts: number[] = [];
  for (const text of texts) {
    for (let verb = REMAINED.exec(text); verb; verb = REMAINED.exec(text)) {
      NUMBER_BEFORE.lastIndex = verb.index;
      const number = NUMBER_BEFORE.exec(text)?.[1];
      if (number) counts.push(parseWholeNumber(number));
    }
  }
  return counts;
}

export function findHeadcounts(texts: string[]): Headcount[] {
  const headcounts: Headcount[] = [];
  for (const text of texts) {
    for (let noun = PEOPLE_WORD.exec(text); noun; noun = PEOPLE_WORD.exec(text)) {
      COUNT_BEFORE.lastIndex = noun.index;
      const [, number, modifiers = ""] = COUNT_BEFORE.exec(text) ?? [];
      if (!number || modifiers.endsWith(",")) continue;
      const start = noun.index - modifiers.length - number.length;
      const before = text.slice(Math.max(0, start - LEAD_IN), start);
      if (NOT_A_COUNT.test(before) || (/^(?:19|20)\d\d$/.test(number) && YEAR_FOLLOWS.test(before)))
        continue;
      const context = text.slice(PEOPLE_WORD.lastIndex, PEOPLE_WORD.lastIndex + CONTEXT);
      const end = context.search(SENTENCE_BREAK);
      const after = end < 0 ? context : context.slice(0, end);
      headcounts.push({ count: parseWholeNumber(number), kind: kindOf(before, modifiers, after) });
    }
  }
  return headcounts;
}
