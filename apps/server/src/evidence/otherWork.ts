const QUALIFIER = String.raw`(?:(?:high |well |long |longer |multi )?\w*(?:ive|ed|al|ic|ity|term|scale|cent(?:er|re))|large|larger|small|robust|rigorous|more|and|or|an?),? `;
const INTRODUCES_OTHER_WORK = new RegExp(
  String.raw`(?<=\b(?:(?:future|further|previous|prior|earlier|recent|existing|several|many|numerous|most|few|no|(?:lack|paucity|absence) of|need for|warrants?|requires?|preclud(?:e[ds]?|ing)|prevent(?:ed|ing)|ruled out|instead of|rather than|not|unlike) (?:${QUALIFIER}){0,4}|(?:without|(?:too \w+ to|not) (?:permit|allow|support|justify|attempt|perform|conduct)|(?:too \w+|unsuitable|insufficient) for|not be) (?:an? |any |formal |statistical |data ){0,2}))`,
  "y",
);
const EXCLUDED_BEFORE = /(?<=\b(?:exclusion criteria|excluding|we excluded)\b[^.;\n]{1,120})/y;
const EXCLUDED_AFTER = /(?:,? (?!patients|who|with|of)[a-z]+){0,9} were excluded/y;
const DISOWNS =
  /[^.;\n]{0,60}? (?:(?:are|is|be|remains?) (?:still |urgently |now |therefore )?(?:needed|warranted|required|necessary|lacking|scarce)|should be (?:conducted|performed|done)|(?:was|were|could) not (?:be )?(?:possible|feasible|performed|conducted|appropriate|attempted|done|undertaken)|was (?:precluded|(?:deemed |judged )?(?:inappropriate|impossible)))|(?:,? [a-z]+){0,2} (?:has|have) (?:shown|demonstrated|suggested|reported|found)/y;

function matchesAt(pattern: RegExp, text: string, position: number): boolean {
  pattern.lastIndex = position;
  return pattern.test(text);
}

/** Abstracts name designs that aren't theirs: "randomized trials are needed", "without pooling". */
export function concernsOtherWork(folded: string, start: number, end: number): boolean {
  return (
    matchesAt(INTRODUCES_OTHER_WORK, folded, start) ||
    matchesAt(DISOWNS, folded, end) ||
    (folded.includes("exclu") &&
      (matchesAt(EXCLUDED_BEFORE, folded, start) || matchesAt(EXCLUDED_AFTER, folded, end)))
  );
}
