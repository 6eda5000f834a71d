import { routes } from "@lamella/contract";

import type { Serve } from "../http/serve";
import type { TaskTracker } from "../http/taskTracker";
import { spendAllowance, type RateLimit } from "../limits/rateLimit";
import type { Services } from "../services";
import { MINUTE_MS } from "../time";
import { answerQuestion } from "./answerQuestion";
import { createEventStream, EVENT_STREAM_HEADERS } from "./eventStream";
import { createModelClient } from "./model/modelClient";
import { acceptQuestion } from "./questionStore";
import { readQuota } from "./quota";
import { redactError } from "./redactError";
import { createThread, deleteThread, listThreads, readThread } from "./threadStore";

const ASSISTANT_REQUESTS: RateLimit = {
  name: "assistant requests by a user",
  allowed: 300,
  windowMs: 10 * MINUTE_MS,
  complaint: "That is a lot of questions in a short time.",
};

export function serveAssistant(serve: Serve, services: Services, tasks: TaskTracker): void {
  const { db, log } = services;
  const model = createModelClient(services.settings);

  serve(routes.readAssistantQuota, ({ user }) => readQuota(services, user));
  serve(routes.listThreads, ({ user, query }) => listThreads(db, user.id, query.offset ?? 0));
  serve(routes.readThread, ({ user, params }) => readThread(db, user.id, params.id));
  serve(routes.deleteThread, ({ user, params }) => deleteThread(db, user.id, params.id));

  serve(routes.createThread, async ({ user, body }) => {
    await spendAllowance(services, ASSISTANT_REQUESTS, user.id);
    return createThread(services, user.id, body.pmid ?? null);
  });

  serve(routes.askQuestion, async ({ user, params, body, reply }) => {
    await spendAllowance(services, ASSISTANT_REQUESTS, user.id);
    const question = await acceptQuestion(services, user, params.id, body);
    reply.headers(EVENT_STREAM_HEADERS);
    return createEventStream(answerQuestion(services, model, user, question), tasks, (error) =>
      log.error({ failure: redactError(error) }, "Answer failed"),
    );
  });
}
