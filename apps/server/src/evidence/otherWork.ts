const QUALIFIER = String.raw`(?:[\w-]+(?:ive|ed|al|ic|ity|term|scale|cent(?:er|re))|large|larger|small|robust|rigorous|more|and|or|an?),? `;
const INTRODUCES_OTHER_WORK = new RegExp(
  String.raw`(?<=\b(?:(?:future|further|previous|prior|earlier|recent|existing|several|many|numerous|most|few|no|(?:lack|paucity|absence) of|need for|warrants?|requires?|precluded?|prevented|instead of|rather than|not|unlike) (?:${QUALIFIER}){0,4}|(?:exclusion criteria|excluding|we excluded)\b[^.;\n]{1,120}))`,
  "iy",
);
const DISOWNS =
  /[^.;\n]{0,60}?\b(?:(?:are|is|be|remains?) (?:still |urgently |now |therefore )?(?:needed|warranted|required|necessary|lacking|scarce)|should be (?:conducted|performed|done)|(?:was|were|could) not (?:be )?(?:possible|feasible|performed|conducted|appropriate|attempted|done|undertaken)|was precluded)|(?:,? [a-z-]+){0,2} (?:has|have) (?:shown|demonstrated|suggested|reported|found)|(?:,? (?!patients|who|with|of)[a-z-]+){0,8} were excluded/iy;

/** Abstracts name designs that aren't theirs: "randomized trials are needed". */
export function concernsOtherWork(text: string, start: number, end: number): boolean {
  INTRODUCES_OTHER_WORK.lastIndex = start;
  DISOWNS.lastIndex = end;
  return INTRODUCES_OTHER_WORK.test(text) || DISOWNS.test(text);
}
