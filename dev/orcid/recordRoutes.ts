import type { FastifyInstance, FastifyReply } from "fastify";

import {
  buildBulkReply,
  buildErrorReply,
  buildPersonReply,
  buildSearchReply,
  buildWorksReply,
  type ErrorName,
  ERRORS,
} from "./replies";
import type { StandInResearcher } from "./researcher";
import { searchResearchers } from "./searchResearchers";

export const BASE_PATH = "/v3.0/";
const MAX_PUT_CODES = 100;
const DEFAULT_ROW_COUNT = 1_000;

function sendError(reply: FastifyReply, name: ErrorName): FastifyReply {
  return reply.status(ERRORS[name].status).send(buildErrorReply(name));
}

export function serveRecords(app: FastifyInstance, records: Map<string, StandInResearcher>): void {
  app.get<{ Querystring: { q?: string; rows?: string } }>(
    `${BASE_PATH}expanded-search/`,
    async ({ query }, reply) => {
      const matches = searchResearchers([...records.values()], query.q ?? "");
      if (!matches) return sendError(reply, "badSearch");
      return buildSearchReply(matches, Number(query.rows ?? DEFAULT_ROW_COUNT));
    },
  );

  app.get<{ Params: { orcid: string; section: string; putCodes?: string } }>(
    `${BASE_PATH}:orcid/:section/:putCodes?`,
    async ({ params, url }, reply) => {
      const researcher = records.get(params.orcid);
      if (!researcher) return sendError(reply, "notFound");
      if (researcher.state) return sendError(reply, researcher.state);
      if (researcher.mergedInto) {
        const location = app.listeningOrigin + url.replace(params.orcid, researcher.mergedInto);
        return sendError(reply.header("location", location), "merged");
      }
      if (params.section === "person") return buildPersonReply(researcher);
      if (params.section !== "works") return reply.callNotFound();
      if (!params.putCodes) return buildWorksReply(researcher);
      const putCodes = params.putCodes.split(",").map(Number);
      if (putCodes.length > MAX_PUT_CODES) return sendError(reply, "tooManyPutCodes");
      return buildBulkReply(researcher, putCodes);
    },
  );
}
