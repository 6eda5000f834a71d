import type { PaperDetail } from "@lamella/contract";

import { parseWholeNumber, WHOLE_NUMBER } from "../../text/numberWords";
import { splitSentences } from "../../text/sentences";
import { joinAbstract } from "../retrieval/paperText";

const STUDY_COUNT = new RegExp(
  String.raw`(?<![\w.,-]|level |phase )(${WHOLE_NUMBER}) (?:(?:randomi[sz]ed|controlled|clinical|eligible|unique|comparative|observational|prospective|retrospective|cohort|relevant|original)[ ,-]+)*(studies|trials|RCTs|articles)\b`,
  "gi",
);
const INCLUSION =
  /\b(?:were (?:\w+ly )?(?:included|analy[sz]ed|selected|eligible|pooled)|(?:we|review|analysis) included|met (?:the |our )?(?:inclusion|eligibility)|(?:studies|trials|RCTs),? (?:involving|comprising|with a total))\b/i;
const ANY_STUDY_COUNT = new RegExp(
  String.raw`\b${WHOLE_NUMBER} (?:[a-z-]+ ){0,5}(?:studies|trials|RCTs|articles)\b`,
  "i",
);
/** Wording in which the count may be of the studies screened, as in "50 studies, and 14 were included". */
const SCREENING = new RegExp(
  String.raw`\b(?:screen|search|identif|yield|retriev|exclu[ds]|of which|of these|out of|meta-analyses|${WHOLE_NUMBER} (?:were|met))|^(?:Of|From|Among)\b`,
  "i",
);
const PEOPLE_COUNT = new RegExp(
  String.raw`(${WHOLE_NUMBER}) (?:[a-z-]+ ){0,3}?(patients|adults|children|adolescents|infants|athletes|players|runners|volunteers|surgeons|respondents|women|men|cases)\b`,
  "gi",
);

/** Returns null unless the title, or the first sentence that counts studies, has exactly one count. */
function describeStudyCount(paper: PaperDetail): string | null {
  const sentences = splitSentences(joinAbstract(paper));
  // Later counts belong to subgroups.
  const source = [paper.title, ...sentences].find((text) => ANY_STUDY_COUNT.test(text));
  if (!source || SCREENING.test(source)) return null;
  if (source !== paper.title && !INCLUSION.test(source)) return null;

  const [match, ...otherMatches] = source.matchAll(STUDY_COUNT);
  const [, number = "", noun = ""] = match ?? [];
  const count = parseWholeNumber(number);
  if (otherMatches.length > 0 || count < 2) return null;
  return `${count} ${/trials|RCTs/i.test(noun) ? "trials" : "studies"}`;
}

/** Returns e.g. "180 patients" or "12 trials", or null if the abstract states no clear size. */
export function describeSize(paper: PaperDetail): string | null {
  if (paper.design === "meta-analysis" || paper.design === "review")
    return describeStudyCount(paper);
  if (paper.sampleSize === null) return null;
  const mention = [...joinAbstract(paper).matchAll(PEOPLE_COUNT)].find(
    ([, number = ""]) => parseWholeNumber(number) === paper.sampleSize,
  );
  return `${paper.sampleSize.toLocaleString("en-US")} ${mention?.[2]?.toLowerCase() ?? "participants"}`;
}
