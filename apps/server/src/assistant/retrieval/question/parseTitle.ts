import { parseClause } from "./parseClause";
import { filterByRole, getHeadKind, listSites, type Phrase } from "./phrase";

/** The question that a title answers: its first focus and comparator, outcome and setting. */
export function parseTitle(title: string): Phrase[] {
  const phrases = parseClause(title.replace(/: an? .*/i, ""))
    .filter((phrase) => getHeadKind(phrase) !== "qualifier")
    .map((phrase) => ({
      ...phrase,
      concepts: phrase.concepts.filter(({ kind }) => kind !== "qualifier"),
    }));
  const [focus, ...otherSubjects] = filterByRole(phrases, "focus", "setting");
  const comparator = otherSubjects.slice(0, 1).find(({ isComparator }) => isComparator);
  const setting = otherSubjects
    .filter((phrase) => phrase !== comparator)
    .find((phrase) => getHeadKind(phrase) === "condition" || listSites(phrase).length > 0);
  const outcome = filterByRole(phrases, "outcome").find(
    (phrase) => getHeadKind(phrase) !== "unknown",
  );
  return [focus, comparator, outcome, setting && { ...setting, role: "setting" as const }].filter(
    (phrase) => phrase !== undefined,
  );
}
