import type { PubmedRecord } from "../pubmed/record";

/** Where a record stands in the literature, whatever it found. */
export interface Standing {
  /** A letter, comment, erratum or other notice about a paper. These stay out of feeds. */
  isNotice: boolean;
  retracted: boolean;
  preprint: boolean;
  expressionOfConcern: boolean;
}

interface Signs {
  /** MeSH ids and names: names change, and some saved records have no ids. */
  types: string[];
  links: string[];
  /** New records have no types or links yet, so only the title tells. */
  title?: RegExp;
}

const NOTICE_OPENINGS = [
  String.raw`(?:authors?'?s? |publisher'?s? )?(?:corrections?|retraction|addendum)(?: notice| note)?(?:\s*[:.]|$| (?:to|for|of)\s*[:"“‘'])`,
  String.raw`errat(?:um|a)\b|corrigend(?:um|a)\b|retraction (?:notice|note|statement)\b`,
  String.raw`notice of (?:retraction|correction|withdrawal)|(?:editorial )?expression of concern`,
  String.raw`(?:a )?letters? (?:to|regarding|in response|concerning|on)\b|letter\s*:|to the editor`,
  String.raw`(?:the )?(?:authors?['’]?s? |in )?(?:reply|replies)\b|authors?['’]?s? response\b|re\s*:`,
  String.raw`(?:in )?response to(?:\s*[:"“‘']|(?: the| a)? (?:letter|comment|correspondence|editor)| [\w-]+ et al)`,
  String.raw`(?:a |an |editorial |invited )?comment(?:s|ary)?(?:\s*:| (?:on|to|regarding)\b)`,
  String.raw`(?:regarding|concerning)\s*[:"“‘']|correspondence(?:\s*:| (?:on|regarding)\b)|corr insights`,
];

const NOTICE: Signs = {
  types: [
    ...["D016422", "Letter", "D016420", "Comment", "D016425", "Published Erratum"],
    ...["D016440", "Retraction Notice", "Retraction of Publication"],
    ...["D000075742", "Expression of Concern"],
  ],
  links: ["CommentOn", "ErratumFor", "RetractionOf", "ExpressionOfConcernFor"],
  title: new RegExp(
    String.raw`^\[?(?:${NOTICE_OPENINGS.join("|")})|: (?:letter to the editor|response|reply)\.?$`,
    "i",
  ),
};

const RETRACTED: Signs = {
  types: ["D016441", "Retracted Publication"],
  links: ["RetractionIn", "RetractedandRepublishedIn"],
  title: /^\[?(?:retracted(?: article)?|withdrawn)\s*[:\]]/i,
};

const PREPRINT: Signs = { types: ["D000076942", "Preprint"], links: [] };
const CONCERN: Signs = { types: [], links: ["ExpressionOfConcernIn"] };

function shows(record: PubmedRecord, { types, links, title }: Signs): boolean {
  return (
    record.publicationTypes.some(
      ({ ui, name }) => types.includes(ui ?? "") || types.includes(name),
    ) ||
    record.links.some((link) => links.includes(link.type)) ||
    (title?.test(record.title) ?? false)
  );
}

export function readStanding(record: PubmedRecord): Standing {
  return {
    isNotice: shows(record, NOTICE),
    retracted: shows(record, RETRACTED),
    preprint: shows(record, PREPRINT),
    expressionOfConcern: shows(record, CONCERN),
  };
}
