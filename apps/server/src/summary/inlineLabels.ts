import type { AbstractSection } from "@lamella/contract";

import { sectionRole } from "../text/sectionRoles";

const HEADINGS =
  "Study [Dd]esign|(?:Materials?|Patients) and [Mm]ethods|Level of [Ee]vidence|" +
  "Background|Introduction|Objectives?|Purpose|Aims?|Methods?|Results?|Conclusions?|Discussion";
const BARE_HEADING = String.raw`(${HEADINGS}|${HEADINGS.toUpperCase()})[ .–—-]{0,3}(?=[A-Z][a-z ]|\d)`;
const OPENS_WITH_HEADING = new RegExp(`^${BARE_HEADING}`);
const LABEL_WITHOUT_COLON = new RegExp(String.raw`(?<=^|\. ?)${BARE_HEADING}`, "g");
/** Found from the colon backwards, since colons are rare. */
const LABEL_WITH_COLON =
  /:(?<=\b([A-Z]{4}[A-Z'’/&() ]{0,36}):|(?:^|\. ?)([A-Z][A-Za-z'’/&() ]{2,36}):)/g;
const MOST_LABEL_WORDS = 4;
const SENTENCE_WORD = /\b(?:The|We|Our|were|was|are|is|had|includ\w+|showed)\b/;

function isLabel(label: string): boolean {
  if (/[A-Z]{7}/.test(label)) return true;
  if (label.split(" ").length > MOST_LABEL_WORDS || SENTENCE_WORD.test(label)) return false;
  return sectionRole({ label }) !== "other" || /elevance|ignificance|imitations/.test(label);
}

/** Recovers the sections that a publisher ran together: "… Results: …". */
export function splitAtInlineLabels(section: AbstractSection): AbstractSection[] {
  const { text } = section;
  const hasBareHeadings = !section.label && OPENS_WITH_HEADING.test(text);
  if (!hasBareHeadings && !text.includes(":")) return [section];

  const pattern = hasBareHeadings ? LABEL_WITHOUT_COLON : LABEL_WITH_COLON;
  const sections: AbstractSection[] = [];
  let label = section.label;
  let start = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const next = match[1] ?? match[2] ?? "";
    if (!isLabel(next.trim())) continue;
    const end = hasBareHeadings ? match.index : match.index - next.length;
    if (end > start) sections.push({ label, text: text.slice(start, end) });
    label = next.trim();
    start = pattern.lastIndex;
  }
  return start === 0 ? [section] : [...sections, { label, text: text.slice(start) }];
}
