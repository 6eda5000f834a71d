export type SectionRole =
  "background" | "aim" | "design" | "methods" | "results" | "conclusion" | "level" | "other";

/** The first match wins, so a joint label ("Methods and results") takes its later part's role. */
const LABEL_ROLES: [RegExp, SectionRole][] = [
  [/levels? of (?:clinical )?(?:evidence|proof)|evidence level|^lo?e$|^level\b/, "level"],
  [
    /regist(?:ration|ry name|ered)|prospero|clinicaltrials|identifier|trial (?:number|id)|funding|financial|disclos|conflict|ethic|copyright|key ?words|supplement|availab|contribution|video|graphical/,
    "other",
  ],
  [/conclu|interpretation/, "conclusion"],
  [/result|finding|^(?:data |evidence )?synthes[ie]s|^observations?$/, "results"],
  [/purpose|\bobject|\baims?\b|hypothes|question|\bgoals?\b/, "aim"],
  [/background|introduction|context|importance|rationale/, "background"],
  [
    /^(?:study |research |experimental )?design(?: of (?:the )?study)?$|^study design\/setting$|type of study|study type/,
    "design",
  ],
  [/^summary$|^discussion$|^lessons?$|take.home/, "conclusion"],
  [
    /relevance|significance|implication|impact|limitation|(?:patient|language|lay) summary/,
    "other",
  ],
  [
    /method|^scope$|material|design|setting|patient|participant|subject|population|sample|animal|intervention|exposure|procedure|technique|measure|\bdata\b|search|selection|criteria|analys|^evidence (?:review|acquisition)|\bcases?\b|presentation|diagnos/,
    "methods",
  ],
];

const CATEGORY_ROLES = new Map<string, SectionRole>([
  ["BACKGROUND", "background"],
  ["OBJECTIVE", "aim"],
  ["METHODS", "methods"],
  ["RESULTS", "results"],
  ["CONCLUSIONS", "conclusion"],
]);

/** What a section of a structured abstract is for, or null when it has no label. */
export function sectionRole(section: {
  label: string | null;
  category?: string | null;
}): SectionRole | null {
  const standardRole = CATEGORY_ROLES.get(section.label ?? "");
  if (standardRole) return standardRole;
  const label = section.label?.trim().toLowerCase();
  if (!label || label === "unlabelled" || label === "abstract") return null;
  return (
    LABEL_ROLES.find(([pattern]) => pattern.test(label))?.[1] ??
    CATEGORY_ROLES.get(section.category ?? "") ??
    "other"
  );
}
