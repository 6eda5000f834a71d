import { findBrackets, isInsideBrackets } from "../text/brackets";

const COMMENT =
  /, (?:thus |thereby |which )?(?:suggest|indicat|highlight|underscor|emphasi[sz]|support|reflect|warrant)(?:ing|e?s) /g;
const ADDITION =
  /; (?!and |or |\()|, (?:with|alongside|along with|as well as|including|especially|particularly|followed by|(?:characteri[sz]ed|reflected|accompanied) by|and(?= [^,]{0,70} (?:was|were|is|are|had) )) /g;

const VERB =
  /(?<!\b(?:who|that|which|to) )\b(?:was|were|is|are|had|has|have|did|can|may|showed|shows?|(?:demonstrat|provid|improv|reduc|achiev)e[sd]|(?:reveal|exhibit|result|yield|occurr|experienc)ed)\b/;
const DEPENDENT =
  /^(?:although|though|while|whilst|whereas|when|if|because|since|as|despite|compared|among|of|in|for|after|which|who|with|including)\b/i;
/** The cut would take a limit on the finding, a pairing, or the rest of the main clause. */
const MUST_STAY =
  /\b(?:no[tr]?|non\w*|neither|never|but|however|although|though|yet|except|only|without|unless|despite|insignificant|inconclusive|unclear|uncertain|contra(?:ry|st)|conversely|while|whereas|respectively)\b|, (?:is|are|was|were|had|has|have)\b/i;
const IS_FINDING = /\b(?:than|vs|versus|compared|significant(?:ly)?|associated)\b|\d%/;
const COMPARATIVE =
  /\b(?:higher|lower|greater|better|worse|more|less|fewer|longer|shorter|larger|smaller|similar|comparable|superior|inferior|(?:increas|decreas|reduc|improv|differ)\w+)\b/;
const COMPARATOR = /\b(?:than|vs|versus|compared|relative to)\b/;
const SHORTEST_CLAUSE = 70;

function endsInMainClause(head: string): boolean {
  const lastPart =
    head
      .replace(/\([^()]*\)/g, "")
      .split(", ")
      .at(-1) ?? "";
  return VERB.test(lastPart) && !DEPENDENT.test(lastPart);
}

function losesComparator(head: string, tail: string): boolean {
  return COMPARATOR.test(tail) && COMPARATIVE.test(head) && !COMPARATOR.test(head);
}

function cutAt(joint: RegExp, sentence: string, isComplete: (head: string) => boolean): string {
  joint.lastIndex = SHORTEST_CLAUSE;
  for (let match = joint.exec(sentence); match; match = joint.exec(sentence)) {
    const head = sentence.slice(0, match.index);
    const tail = sentence.slice(match.index);
    if (MUST_STAY.test(tail) || losesComparator(head, tail)) continue;
    if (isComplete(head) && !isInsideBrackets(findBrackets(sentence), match.index))
      return `${head}.`;
  }
  return sentence;
}

/** Cuts the authors' closing comment on a finding: ", suggesting that …". */
export function trimComment(sentence: string): string {
  return cutAt(COMMENT, sentence, (head) => VERB.test(head));
}

/** Keeps the first of several findings, if it is a whole finding by itself. */
export function trimToFirstFinding(sentence: string): string {
  return cutAt(ADDITION, sentence, (head) => IS_FINDING.test(head) && endsInMainClause(head));
}
