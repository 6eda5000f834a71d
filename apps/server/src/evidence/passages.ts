import type { PubmedRecord } from "../pubmed/record";
import { type SectionRole, sectionRole } from "../text/sectionRoles";

/** Where words stand decides whose study they describe. "body" is an abstract with no labels. */
export type Place = SectionRole | "title" | "body";

export interface Passage {
  place: Place;
  text: string;
}

/** The authors' own design and level lines. */
export const DECLARED: Place[] = ["design", "level"];
export const HEADLINE: Place[] = [...DECLARED, "title"];
export const METHODS: Place[] = [...HEADLINE, "aim", "methods", "body"];
export const STUDY: Place[] = [...METHODS, "results"];
export const ANYWHERE: Place[] = [...STUDY, "background", "conclusion", "other"];

export function readPassages(record: PubmedRecord): Passage[] {
  const sections = record.sections.map((section): Passage => ({
    place: sectionRole(section) ?? "body",
    text: section.text,
  }));
  // With no methods section, the methods are told under whatever label comes to hand.
  if (!sections.some(({ place }) => place === "methods" || place === "design")) {
    for (const section of sections) {
      if (section.place === "background" || section.place === "other") section.place = "body";
    }
  }
  return [{ place: "title", text: record.title }, ...sections];
}
