import Fastify, { type FastifyRequest } from "fastify";

import { ArticleIndex } from "./articleIndex";
import type { Article } from "./articleValues";
import { esearch } from "./esearch";
import {
  deliver,
  type Failure,
  FAILURE_MODES,
  type FailureMode,
  type FailureOptions,
  type LoggedRequest,
  takeFailure,
} from "./failures";
import { readArticles, type StoredArticle } from "./readArticles";
import { type Params, type Reply, textReply, xmlReply } from "./reply";

export interface PubmedStandInOptions {
  port?: number;
  /** One `<PubmedArticle>` each. */
  articles?: string[];
  /** The clock for `reldate` and `"last 30 days"[dp]`. */
  now?: () => Date;
}

export interface PubmedStandIn {
  /** Ends in a slash, like the real `…/entrez/eutils/`. */
  baseUrl: string;
  /** Oldest first. */
  requests: LoggedRequest[];
  /** The searchable records, newest first. */
  listArticles(): readonly Article[];
  setArticles(xml: string[]): Promise<void>;
  /** Replaces any article with the same PMID. */
  addArticles(xml: string[]): Promise<void>;
  removeArticle(pmid: string): void;
  /** Also `POST /control/fail {mode, times?, matching?, delayMs?}`. */
  fail(mode: FailureMode, options?: FailureOptions): void;
  /** Also `POST /control/recover`. */
  recover(): void;
  close(): Promise<void>;
}

const BASE_PATH = "/entrez/eutils/";
const MAX_URL_LENGTH = 4_096;

const FAILURE_SCHEMA = {
  type: "object",
  required: ["mode"],
  properties: {
    mode: { enum: FAILURE_MODES },
    times: { type: "integer", minimum: 1 },
    matching: { type: "string" },
    delayMs: { type: "integer", minimum: 0 },
  },
};

function paramsOf({ query, body }: FastifyRequest): Params {
  return { ...(query as Params), ...(body as Params | undefined) };
}

/** A loopback server that speaks E-utilities over the given articles. */
export async function startPubmedStandIn(
  options: PubmedStandInOptions = {},
): Promise<PubmedStandIn> {
  const { port = 0, now = () => new Date() } = options;
  const articles = new Map<string, StoredArticle>();
  const requests: LoggedRequest[] = [];
  const failures: Failure[] = [];
  let index: ArticleIndex | undefined;

  function store(added: StoredArticle[]): void {
    for (const article of added) articles.set(article.pmid, article);
    index = undefined;
  }

  function currentIndex(): ArticleIndex {
    index ??= new ArticleIndex([...articles.values()].filter((article) => "title" in article));
    return index;
  }

  function answer({ endpoint, params }: LoggedRequest): Reply {
    if (endpoint === "efetch") {
      const pmids = [...new Set(params.id?.split(/[,\s]+/))];
      const found = pmids.flatMap((pmid) => articles.get(pmid)?.xml ?? []);
      return xmlReply(`<PubmedArticleSet>\n${found.join("\n")}</PubmedArticleSet>`);
    }
    if (params.retmode !== "json" || params.usehistory) {
      return textReply(501, "text/plain", "This server needs retmode=json and keeps no history.");
    }
    return esearch(currentIndex(), params, now());
  }

  const app = Fastify({
    forceCloseConnections: true,
    routerOptions: { ignoreDuplicateSlashes: true },
  });
  app.addContentTypeParser<string>(
    "application/x-www-form-urlencoded",
    { parseAs: "string" },
    (_, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
  );
  for (const endpoint of ["esearch", "efetch"] as const) {
    app.all(`${BASE_PATH}${endpoint}.fcgi`, (incoming, outgoing) => {
      const request = {
        endpoint,
        method: incoming.method,
        params: paramsOf(incoming),
        at: Date.now(),
      };
      requests.push(request);
      const reply =
        incoming.url.length > MAX_URL_LENGTH ? textReply(414, "text/plain", "") : answer(request);
      deliver(outgoing.hijack().raw, reply, request, takeFailure(failures, request));
    });
  }
  app.post<{ Body: Failure }>("/control/fail", { schema: { body: FAILURE_SCHEMA } }, ({ body }) => {
    standIn.fail(body.mode, body);
    return { failures };
  });
  app.post("/control/recover", () => {
    standIn.recover();
    return { failures };
  });

  store(await readArticles(options.articles ?? []));
  const standIn: PubmedStandIn = {
    baseUrl: (await app.listen({ host: "127.0.0.1", port })) + BASE_PATH,
    requests,
    listArticles: () => currentIndex().articles,
    async setArticles(xml) {
      const replacements = await readArticles(xml);
      articles.clear();
      store(replacements);
    },
    async addArticles(xml) {
      store(await readArticles(xml));
    },
    removeArticle(pmid) {
      articles.delete(pmid);
      index = undefined;
    },
    fail(mode, failureOptions) {
      failures.push({ mode, ...failureOptions });
    },
    recover() {
      failures.length = 0;
    },
    close: () => app.close(),
  };
  return standIn;
}
