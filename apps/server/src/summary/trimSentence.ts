const LIST_MARK = String.raw`[•·➢➤»▪:*-]+ ?|\(?\d\) |\d\. `;
const CONNECTIVE =
  "(?:However|Moreover|Furthermore|Additionally|Therefore|Thus(?! far)|Hence|Consequently|Nevertheless|Nonetheless|Meanwhile|Conversely|In conclusion|In summary|Herein|Here),? " +
  "|(?:In addition|Also|Further|Overall|Finally|Lastly|Similarly|Likewise|Notably|Importantly|Interestingly|Surprisingly|Specifically|In particular|Accordingly|Collectively|Together|Altogether|Taken together|Taken as a whole|(?:In|By) (?:contrast|comparison)|On the (?:other hand|contrary)|As (?:a result|such|expected)|To conclude|To summari[sz]e|Indeed|Yet|Still|Instead|First|Second|Third|Subsequently|Ultimately|At the same time|For example|According to the evidence|For this (?:reason|purpose)|To this end|Within the limit(?:ation)?s of (?:this|the) study|(?:Based on|According to|On the basis of) (?:these|our|the) (?:main )?(?:results|findings)(?: of (?:this|the present|the current|our) study)?), ";
/** "Suggests" is left in place: it is the authors' hedge. */
const REPORTING_FRAME =
  String.raw`(?:(?:(?:The|These|Our|This) )?(?:present |current |pooled )?(?:[Rr]esults?|[Ff]indings|[Dd]ata|study|(?:systematic )?review(?: and meta-analysis)?|[Mm]eta-analysis)(?: (?:of|from) (?:this|the|our) (?:present |current )?(?:study|meta-analysis|(?:systematic )?review(?: and meta-analysis)?))?|We|The authors|It (?:was|is|can be))` +
  " (?:also |has |have )?(?:show(?:s|ed|n)?|demonstrate[sd]?|reveal(?:s|ed)?|found|confirmed|conclude[sd]?|indicate[sd]?) that,? (?!.* (?:and|but) that )";
const MONTH =
  "(?:(?:Jan|Febr)uary|March|April|May|June|July|August|(?:Septem|Octo|Novem|Decem)ber)";
const DATE = String.raw`(?:(?:\d\d? )?${MONTH},? (?:\d\d?,? )?)?(?:19|20)\d\d`;
const PERIOD = `(?:[Bb]etween|[Ff]rom) (?:${DATE}|${MONTH}) (?:and|to|through|until) ${DATE}`;

const OPENING = new RegExp(
  `^(?:${LIST_MARK}|${CONNECTIVE}|${REPORTING_FRAME}|The conclusion is that |(?:Results|Conclusions?):? ?(?=[A-Z]))`,
);
const THESE_FINDINGS = /^These (?:findings|results|data) /;
const INNER_LINK =
  /, (?:however|therefore),(?<=^[^,;]{1,25}, \w+,)| (?:also|therefore)(?= )(?<!(?:\b(?:and|but|only|as)\b|[,;]).*)/;
const SELF_REFERENCE =
  / (?:of (?:this|our|the) (?:present |current )?(?:study|paper|article)(?= (?:was|is) to )|in (?:this|our|the) (?:present |current |final )?(?:study|review|analysis)(?<=(?:included|enrolled) in [a-z ]+)(?=\.$))/;
const STUDY_PERIOD = new RegExp(`^${PERIOD}(?:, ?| )|,? ${PERIOD},?(?= (?:were|was) )`);

export function capitalize(text: string): string {
  return /^[a-z](?![a-z]*[A-Z\d])/.test(text) ? text.charAt(0).toUpperCase() + text.slice(1) : text;
}

/** Drops the words that only tie a sentence to its neighbors: "However,", "We found that". */
export function trimOpening(sentence: string): string {
  const opening = OPENING.exec(sentence)?.[0];
  if (opening) return trimOpening(capitalize(sentence.slice(opening.length)));
  return THESE_FINDINGS.test(sentence) ? sentence.replace("These", "The") : sentence;
}

/** Drops such words from inside a sentence, and closes it with a stop. */
export function trimLinks(sentence: string): string {
  const trimmed = sentence.replaceAll("\u200b", "").replace(INNER_LINK, "").replace(/ \.$/, ".");
  return /[.?!]["”’)]?$/.test(trimmed.slice(-2)) ? trimmed : trimmed.replace(/[,;]?$/, ".");
}

/** For a sentence about who was studied. In a finding, the years may be the point. */
export function trimSetting(sentence: string): string {
  return capitalize(sentence.replace(STUDY_PERIOD, "").replace(SELF_REFERENCE, ""));
}
