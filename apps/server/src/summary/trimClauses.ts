import { findBrackets, isInsideBrackets } from "../text/brackets";

const COMMENT =
  /, (?:thus |thereby |which )?(?:suggest|indicat|highlight|underscor|emphasi[sz]|support|reflect|warrant)(?:ing|e?s) /g;
const ADDITION =
  /; (?!and |or )|, (?:with|while|whereas|alongside|along with|as well as|including|especially|particularly|followed by|(?:characteri[sz]ed|reflected|accompanied) by|and(?= [^,]{0,70} (?:was|were|is|are|had) )) /g;

const VERB =
  /(?<!\b(?:who|that|which|to) )\b(?:was|were|is|are|had|has|have|did|can|may|showed|shows?|(?:demonstrat|provid|improv|reduc|achiev)e[sd]|(?:reveal|exhibit|result|yield|occurr|experienc)ed)\b/;
const DEPENDENT =
  /^(?:although|though|while|whilst|whereas|when|if|because|since|as|despite|compared|among|of|in|for|after|which|who|with|including)\b/i;
/** The cut would take a limit on the finding, a pairing, or the rest of the main clause. */
const MUST_STAY =
  /\b(?:no[tr]?|non\w*|neither|never|but|however|although|though|yet|except|only|without|unless|despite|insignificant|versus|vs|compared|respectively)\b|, (?:is|are|was|were|had|has|have)\b/i;
const IS_FINDING = /\b(?:than|vs|versus|compared|significant(?:ly)?|associated)\b|\d%/;
const SHORTEST_CLAUSE = 70;

function endsInMainClause(head: string): boolean {
  const lastPart =
    head
      .replace(/\([^()]*\)/g, "")
      .split(", ")
      .at(-1) ?? "";
  return VERB.test(lastPart) && !DEPENDENT.test(lastPart);
}

function cutAt(joint: RegExp, sentence: string, isComplete: (head: string) => boolean): string {
  joint.lastIndex = SHORTEST_CLAUSE;
  for (let match = joint.exec(sentence); match; match = joint.exec(sentence)) {
    const head = sentence.slice(0, match.index);
    if (MUST_STAY.test(sentence.slice(match.index).replace(/\(\d[^()]*\d%?\)/g, ""))) continue;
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
