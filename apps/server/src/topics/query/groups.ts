import { isSearchable, type Operator, type Term, type Token } from "./tokenize";

export interface Clause {
  /** Absent on a first clause, and between neighbors, which PubMed joins with AND. */
  operator?: Operator;
  operand: Term | Group;
}

/** Clauses apply left to right: PubMed has no operator precedence. */
export interface Group {
  kind: "group";
  clauses: Clause[];
}

export function groupTokens(tokens: Token[]): Group {
  const root: Group = { kind: "group", clauses: [] };
  const open: Group[] = [];
  let operator: Operator | undefined;

  function add(operand: Term | Group): void {
    (open.at(-1) ?? root).clauses.push({ operator, operand });
    operator = undefined;
  }

  for (const token of tokens) {
    if (token.kind === "operator") operator = token.operator;
    else if (token.kind === "close") open.pop();
    else if (isSearchable(token)) add(token);
    else if (token.kind === "open") {
      const group: Group = { kind: "group", clauses: [] };
      add(group);
      open.push(group);
    }
  }
  return root;
}
