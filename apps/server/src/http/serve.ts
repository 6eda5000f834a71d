import type { Readable } from "node:stream";

import {
  getSuccessStatus,
  type ParsedRouteInput,
  type Route,
  type RouteReply,
  type User,
} from "@lamella/contract";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import type { z } from "zod";

import { authenticate } from "../auth/sessions";
import type { Services } from "../services";
import { describeIssue } from "./describeIssue";
import { Refusal } from "./refusal";
import type { TaskTracker } from "./taskTracker";

type Call<R extends Route> = ParsedRouteInput<R> & {
  request: FastifyRequest;
  reply: FastifyReply;
} & (R extends { isPublic: true } ? unknown : { user: User });

type HandlerResult<R extends Route> = R extends { contentType: string }
  ? Buffer | Readable
  : RouteReply<R>;

/** Answers one route of the contract, which decides who may call it and with what. */
export type Serve = <R extends Route>(
  route: R,
  handler: (call: Call<R>) => Promise<HandlerResult<R>>,
) => void;

function parsePart(schema: z.ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value ?? {}, { error: describeIssue });
  const issue = result?.error?.issues[0];
  if (!issue) return result?.data;
  throw new Refusal("invalid_input", issue.message, { field: issue.path.join(".") || undefined });
}

export function createServe(app: FastifyInstance, services: Services, tasks: TaskTracker): Serve {
  app.decorateRequest("user", null);
  return (route, handler) => {
    app.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.bodyLimitBytes,
      // Before the body is read, so a stranger can't make the server parse one.
      onRequest: async (request, reply) => {
        reply.header("cache-control", "no-store");
        if (route.isPublic) return;
        const user = await tasks.trackTask(authenticate(services, request.headers.authorization));
        request.setDecorator("user", user);
      },
      handler: async (request, reply) => {
        const call = {
          request,
          reply,
          user: request.getDecorator("user"),
          params: parsePart(route.params, request.params),
          query: parsePart(route.query, request.query),
          body: parsePart(route.body, request.body),
        };
        reply.status(getSuccessStatus(route));
        const result = await tasks.trackTask(handler(call as Call<typeof route>));
        if (route.contentType) reply.type(route.contentType);
        return reply.send(result);
      },
    });
  };
}
