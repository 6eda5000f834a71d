import { paperSchema, type AnswerEvent, type Source } from "@lamella/contract";

import type { AnswerPart } from "./answerTypes";

const MARKER_LIKE_TEXT = /\[(\s*\d+(?:\s*[,;–-]\s*\d+)*\s*)\]/g;

/** Rewrites an abstract's own "[3]" or "[1, 2]" with parentheses, so that it cites nothing. */
function neutralizeMarkers(text: string): string {
  return text.replace(MARKER_LIKE_TEXT, "($1)");
}

/** Accumulates an answer's text, and numbers its sources in order of first citation. */
export class AnswerDraft {
  text = "";
  readonly sources: Source[] = [];

  /** Appends `part`, and returns the events that send it. */
  appendPart(part: AnswerPart): AnswerEvent[] {
    const source = part.citation && this.upsertSource(part.citation);
    const separator = part.startsParagraph ? "\n\n" : " ";
    const marker = source ? ` [${source.number}]` : "";
    const text = (this.text ? separator : "") + neutralizeMarkers(part.text) + marker;
    this.text += text;
    const token: AnswerEvent = { event: "token", data: { text } };
    return source ? [{ event: "citation", data: source }, token] : [token];
  }

  private upsertSource({ paper, passages }: NonNullable<AnswerPart["citation"]>): Source {
    const existing = this.sources.find(({ pmid }) => pmid === paper.pmid);
    const source = {
      number: existing?.number ?? this.sources.length + 1,
      pmid: paper.pmid,
      // Parsing strips the abstract and the other detail fields.
      paper: paperSchema.parse(paper),
      passages: [...new Set([...(existing?.passages ?? []), ...passages])],
    };
    this.sources[source.number - 1] = source;
    return source;
  }
}
