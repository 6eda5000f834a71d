import type { PaperDetail } from "@lamella/contract";

import { createGlossary, type Glossary } from "../../summary/glossary";

export function joinAbstract({ abstractSections }: PaperDetail): string {
  return abstractSections.map(({ text }) => text).join(" ");
}

export function createPaperGlossary(paper: PaperDetail): Glossary {
  return createGlossary(paper.title, joinAbstract(paper));
}
