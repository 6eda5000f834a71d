import type { PubmedRecord } from "../pubmed/record";
import { type SectionRole, sectionRole } from "../text/sectionRoles";

/** Where words stand decides whose study they describe. "body" is an abstract with no labels. */
export type Place = SectionRole | "title" | "body";

export interface Passage {
  place: Place;
  label: string | null;
  text: string;
}

/** The authors' own design and level lines. */
export const DECLARED: Place[] = ["design", "level"];
export const HEADLINE: Place[] = [...DECLARED, "title"];
export const METHODS: Place[] = [...HEADLINE, "aim", "methods", "body"];
export const STUDY: Place[] = [...METHODS, "results"];
export const ANYWHERE: Place[] = [...STUDY, "background", "conclusion", "other"];
export const ABSTRACT = ANYWHERE.filter((place) => place !== "title");

/** The authors' design and level lines go first, so that their words are the ones quoted. */
export function readPassages(record: PubmedRecord): Passage[] {
  const sections = record.sections.map((section): Passage => ({
    place: sectionRole(section) ?? "body",
    label: section.label,
    text: section.text,
  }));
  // With no methods section, the methods are told under whatever label comes to hand.
  if (!sections.some(({ place }) => place === "methods" || place === "design")) {
    for (const section of sections) {
      if (section.place === "background" || section.place === "other") section.place = "body";
    }
  }
  return [
    ...sections.filter(({ place }) => DECLARED.includes(place)),
    { place: "title", label: null, text: record.title },
    ...sections.filter(({ place }) => !DECLARED.includes(place)),
  ];
}
