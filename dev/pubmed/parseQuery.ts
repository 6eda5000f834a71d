import { ALL_FIELDS, allowsProximity, type Field, fieldOfTag, FILTER } from "./fields";
import { patternsOf } from "./words";

export type Operator = "AND" | "OR" | "NOT";

export interface Term {
  text: string;
  /** As the query had it, with its quotes and tag. */
  typed: string;
  quoted: boolean;
  field: Field;
  within?: number;
}

/** Clauses apply left to right: PubMed has no operator precedence. */
export interface Group {
  clauses: { operator: Operator; operand: Term | Group }[];
}

type Token = Operator | "(" | ")" | Term;

const SYNTAX = new Map<string, Token>([
  ["AND", "AND"],
  ["&", "AND"],
  ["OR", "OR"],
  ["|", "OR"],
  ["NOT", "NOT"],
  ["(", "("],
  [")", ")"],
]);

/** A quote or square bracket without its partner matches nothing here, and so drops out. */
const PIECE = /"[^"]*"|\[[^[\]]*\]|[()&|]|[^\s"[\]()&|]+/g;

/** Also reads the query builder's form, `"2026/01/01"[dp] : "3000"[dp]`. */
const DATE_RANGE = /("?)(\d{4}[\d/]*)\1(?:\[[^[\]]*\])?\s*:\s*("?)(\d{4}[\d/]*)\3(?=\s*\[)/g;

/** The terms of a quoted phrase or a run of bare words, with the tag that follows it. */
function termsOf(run: string[], tag = ""): Term[] {
  const [name = "", modifier = ""] = tag.slice(1, -1).split(":");
  const field = fieldOfTag(name) ?? ALL_FIELDS;
  const typed = run.join(" ");
  const quoted = typed.startsWith('"');

  if (field === ALL_FIELDS && !quoted) {
    return run.map((text) => ({
      text,
      typed: text,
      quoted,
      field: text === "hasabstract" ? FILTER : field,
    }));
  }
  const distance = /^\s*~(\d+)\s*$/.exec(modifier)?.[1];
  const isProximity = distance && quoted && allowsProximity(field) && !typed.includes("*");
  const text = typed.replaceAll('"', "").trim();
  return [{ text, typed: typed + tag, quoted, field, within: isProximity ? +distance : undefined }];
}

function tokenize(query: string): Token[] {
  const tokens: Token[] = [];
  let run: string[] = [];

  function endRun(tag?: string): void {
    tokens.push(...termsOf(run, tag).filter((term) => patternsOf(term.text).length > 0));
    run = [];
  }

  for (const piece of query.replace(DATE_RANGE, '"$2:$4"').match(PIECE) ?? []) {
    const syntax = SYNTAX.get(piece);
    if (syntax) {
      endRun();
      tokens.push(syntax);
    } else if (piece.startsWith("[")) {
      endRun(piece);
    } else {
      if (piece.startsWith('"') || run[0]?.startsWith('"')) endRun();
      run.push(piece);
    }
  }
  endRun();
  return tokens;
}

/** Never refuses: like PubMed, it drops stray parentheses, dangling operators and bad tags. */
export function parseQuery(query: string): Group {
  const root: Group = { clauses: [] };
  const open: Group[] = [];
  let operator: Operator = "AND";

  for (const token of tokenize(query)) {
    if (token === "AND" || token === "OR" || token === "NOT") {
      operator = token;
      continue;
    }
    if (token === ")") {
      open.pop();
    } else {
      const operand: Term | Group = token === "(" ? { clauses: [] } : token;
      (open.at(-1) ?? root).clauses.push({ operator, operand });
      if ("clauses" in operand) open.push(operand);
    }
    operator = "AND";
  }
  return root;
}
