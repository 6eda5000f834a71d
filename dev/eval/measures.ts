import type { Case } from "./corpus";
import { f1, kappa, type Pair, type Score, share } from "./statistics";
import { hasFittingLength, isFreeOfBoilerplate, keepsToNumbersOf } from "./summaryChecks";

export interface Measure {
  name: string;
  goal: number;
  score(cases: Case[]): Score;
}

function given<Value>(pairs: Pair<Value | null>[]): Pair<Value>[] {
  return pairs.filter((pair): pair is Pair<Value> => pair[0] !== null);
}

function shareGiven<Value>(pairs: Pair<Value | null>[]): Score {
  return share(pairs, ([found]) => found !== null);
}

function shareRight<Value>(pairs: Pair<Value>[]): Score {
  return share(pairs, ([found, labelled]) => found === labelled);
}

function levels(cases: Case[], copy: "full" | "blind"): Pair<number | null>[] {
  return cases.flatMap(({ source, [copy]: reading }) =>
    reading && source?.stated_level ? [[reading.evidenceLevel, Number(source.stated_level)]] : [],
  );
}

function designs(cases: Case[]): Pair<string | null>[] {
  return cases.flatMap(({ blind, model }) =>
    blind && model?.design && model.design !== "?" ? [[blind.design, model.design]] : [],
  );
}

function coreTrials(cases: Case[]): Pair<boolean>[] {
  return cases.flatMap(({ blind, source }) =>
    blind && source?.nlm_rct && source.journal_scope === "core"
      ? [[blind.design === "RCT", source.nlm_rct === "1"]]
      : [],
  );
}

function screenings(cases: Case[], label: "0" | "1"): Pair<boolean>[] {
  return cases.flatMap(({ blind, model }) =>
    blind && model?.orthopedic === label ? [[blind.orthopedic, label === "1"]] : [],
  );
}

/** One pair for each tag that Lamella or the label gives. */
function tags(cases: Case[]): Pair<boolean>[] {
  return cases.flatMap(({ blind, model }) => {
    if (!blind || !model || model.orthopedic === "?" || model.subspecialties === "?") return [];
    const found = blind.subspecialtyIds;
    const labelled = model.subspecialties.split("|").filter(Boolean);
    const either = [...new Set([...found, ...labelled])];
    return either.map((id): Pair<boolean> => [found.includes(id), labelled.includes(id)]);
  });
}

function sampleSizes(cases: Case[]): Pair<number | null>[] {
  return cases.flatMap(({ full, model }) => (model?.n ? [[full.sampleSize, Number(model.n)]] : []));
}

function summarized(cases: Case[]): Case["full"][] {
  return cases
    .map(({ full }) => full)
    .filter(({ orthopedic, sections }) => orthopedic && sections.length > 0);
}

function measure(name: string, goal: number, score: Measure["score"]): Measure {
  return { name, goal, score };
}

export const MEASURES = [
  measure("Stated level read", 0.99, (cases) => shareRight(levels(cases, "full"))),
  measure("Blind level, kappa", 0.65, (cases) => kappa(given(levels(cases, "blind")))),
  measure("Blind level, within one", 0.95, (cases) =>
    share(given(levels(cases, "blind")), ([found, stated]) => Math.abs(found - stated) <= 1),
  ),
  measure("Blind Level I, precision", 0.8, (cases) =>
    shareRight(levels(cases, "blind").filter(([found]) => found === 1)),
  ),
  measure("Blind level, given", 0.8, (cases) => shareGiven(levels(cases, "blind"))),
  measure("Blind design, right", 0.9, (cases) => shareRight(given(designs(cases)))),
  measure("Blind design, given", 0.92, (cases) => shareGiven(designs(cases))),
  measure("Blind RCT, F1", 0.95, (cases) => f1(coreTrials(cases))),
  measure("Sample size, right", 0.95, (cases) => shareRight(given(sampleSizes(cases)))),
  measure("Sample size, given", 0.7, (cases) => shareGiven(sampleSizes(cases))),
  measure("Orthopedic kept", 0.98, (cases) => shareRight(screenings(cases, "1"))),
  measure("Kept outside core journals", 0.93, (cases) => {
    const outside = cases.filter(({ source }) => source?.journal_scope !== "core");
    return shareRight(screenings(outside, "1"));
  }),
  measure("Others refused", 0.93, (cases) => shareRight(screenings(cases, "0"))),
  measure("Subspecialty precision", 0.95, (cases) =>
    shareRight(tags(cases).filter(([found]) => found)),
  ),
  measure("Subspecialty recall", 0.93, (cases) =>
    shareRight(tags(cases).filter(([, labelled]) => labelled)),
  ),
  measure("Whole path, reached the database", 0.97, (cases) => {
    const orthopedic = cases.filter(({ model }) => model?.orthopedic === "1");
    return share(orthopedic, ({ reachedDatabase }) => reachedDatabase);
  }),
  measure("Summary of 80-450 characters", 0.97, (cases) =>
    share(summarized(cases), ({ summary }) => hasFittingLength(summary)),
  ),
  measure("Summary's numbers all in the abstract", 1, (cases) =>
    share(summarized(cases), ({ sections, summary }) => keepsToNumbersOf(sections, summary)),
  ),
  measure("Summary free of boilerplate", 0.995, (cases) =>
    share(summarized(cases), ({ summary }) => isFreeOfBoilerplate(summary)),
  ),
];
