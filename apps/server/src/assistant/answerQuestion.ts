import type { AnswerEvent, AssistantMessage, User } from "@lamella/contract";

import type { Services } from "../services";
import { AnswerDraft } from "./answerDraft";
import type { Question } from "./answerTypes";
import { composeAnswer } from "./composition/composeAnswer";
import type { ModelClient } from "./model/modelClient";
import { writeModelAnswer } from "./model/writeModelAnswer";
import { cancelQuestion, findAnswer, saveAnswer, type AcceptedQuestion } from "./questionStore";
import { readQuota } from "./quota";
import { readMessages } from "./readMessages";
import { retrieveEvidence } from "./retrieval/retrieveEvidence";

function addHistory(
  { id, text, contextPmid, userId }: AcceptedQuestion,
  messages: AssistantMessage[],
): Question {
  const questionIndex = messages.findIndex((message) => message.id === id);
  const history = messages.slice(0, questionIndex);
  const questions = history.filter(({ role }) => role === "user");
  const answers = history.filter(({ role }) => role === "assistant");
  return {
    text,
    contextPmid,
    userId,
    previousQuestions: questions.map((message) => message.text),
    previousCitations: answers.at(-1)?.citations ?? [],
    previousPassages: answers.at(-1)?.sources.flatMap(({ passages }) => passages),
  };
}

function* replayAnswer({ sources, text }: AssistantMessage): Generator<AnswerEvent> {
  for (const source of sources) yield { event: "citation", data: source };
  yield { event: "token", data: { text } };
}

async function* generateAnswer(
  services: Services,
  model: ModelClient | null,
  accepted: AcceptedQuestion,
  messages: AssistantMessage[],
): AsyncGenerator<AnswerEvent> {
  const question = addHistory(accepted, messages);
  const retrieval = await retrieveEvidence(services, question);
  const parts =
    model && retrieval.isSufficient
      ? writeModelAnswer(model, question, retrieval, services.log)
      : composeAnswer(retrieval);
  const draft = new AnswerDraft();
  for await (const part of parts) yield* draft.appendPart(part);
  const citations = draft.sources.map(({ pmid, passages }) => ({ pmid, passages }));
  await saveAnswer(services, accepted, { text: draft.text, citations });
}

/** Yields the events of the stored answer or of a new one. A failure cancels `question`. */
export async function* answerQuestion(
  services: Services,
  model: ModelClient | null,
  user: User,
  question: AcceptedQuestion,
): AsyncGenerator<AnswerEvent> {
  const { db } = services;
  try {
    const messages = await readMessages(db, question.threadId);
    const storedAnswer = findAnswer(messages, question.id);
    if (storedAnswer) yield* replayAnswer(storedAnswer);
    else yield* generateAnswer(services, model, question, messages);

    const message =
      storedAnswer ?? findAnswer(await readMessages(db, question.threadId), question.id);
    if (!message) throw new Error("The question was cancelled before its answer was stored.");
    yield { event: "done", data: { message, quota: await readQuota(services, user) } };
  } catch (error) {
    await cancelQuestion(db, question);
    throw error;
  }
}
