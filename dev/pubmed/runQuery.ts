import type { ArticleIndex } from "./articleIndex";
import type { Article } from "./articleValues";
import { readDateRange } from "./dateRange";
import { ALL_FIELDS, type DateField, type TextField } from "./fields";
import { type Group, type Operator, parseQuery, type Term } from "./parseQuery";
import type { Hits } from "./textIndex";
import { isNonsense, isStopWord, patternsOf } from "./words";

interface Remarks {
  termCount: number;
  wordsNotFound: string[];
  phrasesNotFound: string[];
  ignored: string[];
}

export interface QueryResult extends Remarks {
  /** Newest first. */
  articles: Article[];
  translation: string;
}

interface Run {
  index: ArticleIndex;
  now: Date;
  remarks: Remarks;
}

interface Outcome {
  hits: Hits;
  translation: string;
  isCompound?: boolean;
  /** An unknown phrase empties an AND, but drops out of an OR. */
  isUnknown?: boolean;
}

function runDateTerm(term: Term, field: DateField, { index, now, remarks }: Run): Outcome | null {
  const range = readDateRange(term.text, now);
  if (!range) {
    remarks.wordsNotFound.push(term.text);
    return null;
  }
  const dates = `${range.from}:${range.to}`.replaceAll("-", "/");
  return { hits: index.findDates(field.date, range), translation: `${dates}[${field.name}]` };
}

function runTextTerm(term: Term, field: TextField, { index, remarks }: Run): Outcome | null {
  const { text, within } = term;
  const isBareWord = field === ALL_FIELDS && !term.quoted;
  const translation = `"${text}"[${field.name}${within === undefined ? "" : `:~${within}`}]`;

  if (isStopWord(text) && !field.whole) {
    if (!isBareWord) return { hits: index.noHits(), translation };
    remarks.ignored.push(text);
    return null;
  }

  const options = { whole: field.whole, inflected: isBareWord, within };
  const hits = index.findPhrase(field.sources, patternsOf(text), options);
  if (!isNonsense(text) || hits.includes(1)) return { hits, translation };

  if (!term.quoted) {
    remarks.wordsNotFound.push(text);
    return null;
  }
  remarks.phrasesNotFound.push(term.typed);
  return { hits, translation: term.typed, isUnknown: true };
}

function combineInto(hits: Hits, operator: Operator, others: Hits): Hits {
  const left = new Int32Array(hits.buffer);
  const right = new Int32Array(others.buffer);
  if (operator === "OR") for (let at = 0; at < left.length; at++) left[at]! |= right[at]!;
  if (operator === "AND") for (let at = 0; at < left.length; at++) left[at]! &= right[at]!;
  if (operator === "NOT") for (let at = 0; at < left.length; at++) left[at]! &= ~right[at]!;
  return hits;
}

function runGroup(group: Group, run: Run): Outcome | null {
  const parts = group.clauses.flatMap(({ operator, operand }) => {
    const outcome = runOperand(operand, run);
    return outcome ? [{ ...outcome, operator }] : [];
  });
  if (parts.length < 2) return parts[0] ?? null;

  return parts
    .map((part) => (part.isCompound ? { ...part, translation: `(${part.translation})` } : part))
    .reduce((left, right) => {
      if (right.operator === "OR" && right.isUnknown) return left;
      if (right.operator === "OR" && left.isUnknown) return right;
      return {
        operator: left.operator,
        hits: combineInto(left.hits, right.operator, right.hits),
        translation: `${left.translation} ${right.operator} ${right.translation}`,
        isCompound: true,
      };
    });
}

/** Null means that the operand is left out, and the rest of the query runs without it. */
function runOperand(operand: Term | Group, run: Run): Outcome | null {
  if ("clauses" in operand) return runGroup(operand, run);
  const { field } = operand;
  run.remarks.termCount++;
  return "date" in field ? runDateTerm(operand, field, run) : runTextTerm(operand, field, run);
}

export function runQuery(index: ArticleIndex, query: string, now: Date): QueryResult {
  const remarks: Remarks = { termCount: 0, wordsNotFound: [], phrasesNotFound: [], ignored: [] };
  const outcome = runGroup(parseQuery(query), { index, now, remarks });
  return {
    ...remarks,
    articles: outcome ? index.articles.filter((_, at) => outcome.hits[at]) : [],
    translation: outcome?.translation ?? query,
  };
}
