import { tidyLine } from "@lamella/contract";
import type { Logger } from "pino";

import type { AnswerPart, Evidence, Question, Retrieval } from "../answerTypes";
import { composeAnswer } from "../composition/composeAnswer";
import { formatFinding } from "../composition/formatFinding";
import { redactError } from "../redactError";
import { isSupported } from "./isSupported";
import type { ModelClient } from "./modelClient";
import { buildPrompt, parseModelLine, type ModelLine } from "./prompt";

/** Yields the model's well-formed lines. A failure or timeout is logged and ends the sequence. */
async function* streamModelLines(
  model: ModelClient,
  question: Question,
  evidence: Evidence[],
  log: Logger,
): AsyncGenerator<ModelLine, void> {
  try {
    for await (const text of model.streamLines(buildPrompt(question, evidence))) {
      const line = parseModelLine(text);
      if (line) yield line;
    }
  } catch (error) {
    log.warn({ failure: redactError(error) }, "Model request failed");
  }
}

/**
 * Yields the default answer, with each passage replaced by the model's sentence if the passage
 * supports it. The model therefore can't add, drop or reorder a finding or a citation.
 */
export async function* writeModelAnswer(
  model: ModelClient,
  question: Question,
  retrieval: Retrieval,
  log: Logger,
): AsyncGenerator<AnswerPart> {
  const parts = composeAnswer(retrieval);
  const citations = parts.flatMap(({ citation }) => citation ?? []);
  const lineStream = streamModelLines(model, question, citations, log);
  const receivedLines: ModelLine[] = [];

  async function waitForLine(source: number, passage: string): Promise<ModelLine | null> {
    const line = receivedLines.find(
      (candidate) => candidate.source === source && candidate.passage === passage,
    );
    if (line) return line;
    const next = await lineStream.next();
    if (next.done) return null;
    receivedLines.push(next.value);
    return waitForLine(source, passage);
  }

  async function rewritePart(part: AnswerPart): Promise<AnswerPart> {
    const { citation } = part;
    if (!citation) return part;
    const sentences: string[] = [];
    for (const passage of citation.passages) {
      const line = await waitForLine(citations.indexOf(citation) + 1, tidyLine(passage));
      sentences.push(line && isSupported(line.sentence, passage) ? line.sentence : passage);
    }
    const finding = formatFinding({ ...citation, passages: sentences });
    const text = part.text.replace(formatFinding(citation), () => finding);
    return { ...part, text };
  }

  try {
    for (const part of parts) yield await rewritePart(part);
  } finally {
    // Aborts the request if the model is still writing.
    await lineStream.return();
  }
}
