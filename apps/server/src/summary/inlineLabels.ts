import type { AbstractSection } from "@lamella/contract";

import { sectionRole } from "../text/sectionRoles";

const HEADINGS =
  "Background|Introduction|Objectives?|Purpose|Aims?|Methods?|Results?|Conclusions?|Discussion";
const INLINE_LABEL = new RegExp(
  String.raw`(?:^|\. ?)(?:([A-Z][A-Za-z/&() ]{2,34}?) ?: ?|(${HEADINGS}|${HEADINGS.toUpperCase()})[ .–—-]{0,3}(?=[A-Z][a-z ]|\d))`,
  "g",
);
const MOST_LABEL_WORDS = 4;
const SENTENCE_WORD = /\b(?:The|We|Our|were|was|are|is|had|includ\w+|showed)\b/;

function isLabel(label: string): boolean {
  if (label.split(" ").length > MOST_LABEL_WORDS || SENTENCE_WORD.test(label)) return false;
  return sectionRole({ label }) !== "other" || /relevance|significance|limitations/i.test(label);
}

/** Recovers the sections of an abstract that a publisher ran together: "… Results: …". */
export function splitAtInlineLabels(text: string): AbstractSection[] {
  const sections: AbstractSection[] = [];
  let label: string | null = null;
  let start = 0;
  INLINE_LABEL.lastIndex = 0;
  for (let match = INLINE_LABEL.exec(text); match; match = INLINE_LABEL.exec(text)) {
    const next = match[1] ?? match[2] ?? "";
    if (!isLabel(next)) continue;
    if (match.index > 0) sections.push({ label, text: text.slice(start, match.index + 1) });
    label = next;
    start = INLINE_LABEL.lastIndex;
  }
  return [...sections, { label, text: text.slice(start) }];
}
