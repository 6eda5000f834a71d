import type { Glossary } from "../../../summary/glossary";
import { matchTerm } from "../vocabulary/concepts";
import { toStems } from "../vocabulary/tokenize";

/** Matches "TKA", "raTKA" and "RA-TKA". */
const ABBREVIATION = /\b(?:[A-Z]{1,4}-|[a-z]{1,2})?[A-Z][a-z]?[A-Z]+s?\b/g;
const DEFINITION = / [([]([A-Za-z-]{0,8}[A-Z]{2}s?)[)\]]/g;
/** The full names of KOOS, HOOS and WOMAC would count as mentions of injury and osteoarthritis. */
const QUESTIONNAIRE =
  /(?:(?:knee|hip) (?:injury|disability) (?:and )?)?osteoarthritis (?:outcomes? scores?|index)/gi;

function abbreviateQuestionnaire(name: string): string {
  if (/index/i.test(name)) return "WOMAC";
  return /^hip/i.test(name) ? "HOOS" : "KOOS";
}

/** The paper's own definition overrides the vocabulary's: RSA is also radiostereometric analysis. */
function expandAbbreviation(abbreviation: string, glossary: Glossary): string {
  const longForm = glossary(abbreviation);
  if (longForm)
    return matchTerm(toStems(abbreviation), 0) ? longForm : `${longForm} ${abbreviation}`;
  if (!abbreviation.includes("-")) return abbreviation;
  return abbreviation
    .split("-")
    .map((part) => expandAbbreviation(part, glossary))
    .join(" ");
}

export function toExpandedStems(text: string, glossary: Glossary): string[] {
  return toStems(
    text
      .replace(DEFINITION, (definition, abbreviation: string) =>
        glossary(abbreviation) ? "" : definition,
      )
      .replace(ABBREVIATION, (abbreviation) => expandAbbreviation(abbreviation, glossary))
      .replace(QUESTIONNAIRE, abbreviateQuestionnaire),
  );
}
