import type { Source } from "@lamella/contract";

import type { Answer } from "./readAnswerStream";

type Paragraph = (string | Source)[];

/** Splits `text` into paragraphs, and replaces each `[n]` that has a source with that source. */
export function parseAnswer({ text, sources }: Answer): Paragraph[] {
  const sourcesByMarker = new Map(sources.map((source) => [`[${source.number}]`, source]));
  return text
    .split(/\n{2,}/)
    .filter((paragraph) => paragraph.trim() !== "")
    .map((paragraph) =>
      paragraph
        .split(/(\[\d+\])/)
        .filter((segment) => segment !== "")
        .map((segment) => sourcesByMarker.get(segment) ?? segment),
    );
}
