export type Operator = "AND" | "OR" | "NOT";

export interface Span {
  /** Exactly as the query has it. */
  typed: string;
  start: number;
}

export interface Tag {
  typed: string;
  /** In lower case, as is the modifier. */
  name: string;
  /** What follows a colon, such as `noexp` or `~2`. */
  modifier: string;
}

/** A quoted phrase or a run of bare words, with the tag that follows it. */
export interface Term extends Span {
  kind: "term";
  text: string;
  quoted: boolean;
  tag?: Tag;
}

export type Token =
  | Term
  | (Span & { kind: "operator"; operator: Operator })
  | (Span & { kind: "open" | "close" | "looseTag" | "unpaired" });

const PIECE = /"[^"]*"|\[[^[\]]*\]|["[\]()&|]|[^\s"[\]()&|]+/g;

const OPERATORS = new Map<string, Operator>([
  ["AND", "AND"],
  ["&", "AND"],
  ["OR", "OR"],
  ["|", "OR"],
  ["NOT", "NOT"],
]);

function readPiece(span: Span): Token {
  const { typed } = span;
  const operator = OPERATORS.get(typed);
  if (operator) return { kind: "operator", ...span, operator };
  if (typed === "(") return { kind: "open", ...span };
  if (typed === ")") return { kind: "close", ...span };
  if (['"', "[", "]"].includes(typed)) return { kind: "unpaired", ...span };
  if (typed.startsWith("[")) return { kind: "looseTag", ...span };
  const quoted = typed.startsWith('"');
  return { kind: "term", ...span, quoted, text: typed.replaceAll('"', "").trim() };
}

function readTag(typed: string): Tag {
  const [name = "", modifier = ""] = typed.slice(1, -1).toLowerCase().split(":");
  return { typed, name: name.trim(), modifier: modifier.replaceAll(" ", "") };
}

export function endOf({ start, typed }: Span): number {
  return start + typed.length;
}

/** Reads any text, however broken. */
export function tokenize(query: string): Token[] {
  const tokens: Token[] = [];
  for (const match of query.matchAll(PIECE)) {
    const token = readPiece({ typed: match[0], start: match.index });
    const last = tokens.at(-1);
    const untagged = last?.kind === "term" && !last.tag ? last : undefined;
    if (untagged && token.kind === "looseTag") {
      untagged.tag = readTag(token.typed);
    } else if (untagged && !untagged.quoted && token.kind === "term" && !token.quoted) {
      untagged.text += ` ${token.text}`;
    } else {
      tokens.push(token);
      continue;
    }
    untagged.typed = query.slice(untagged.start, endOf(token));
  }
  return tokens;
}

/** Leaves out bare punctuation, such as the colon between two dates. */
export function isSearchable(token: Token): token is Term {
  return token.kind === "term" && /[\p{L}\p{N}]/u.test(token.text);
}
