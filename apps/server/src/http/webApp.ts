import { resolve } from "node:path";

import fastifyCompress from "@fastify/compress";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

import { Refusal } from "./refusal";

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build, where there is one. Its page answers every address that the API lacks. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    // Applies only to routes registered after it. API replies hold secrets and stay uncompressed.
    await app.register(fastifyCompress, { encodings: ["br", "gzip"], globalDecompression: false });
    await app.register(fastifyStatic, {
      root: resolve(root),
      cacheControl: false,
      setHeaders: (response, path) => {
        const policy = NAMED_BY_CONTENT.test(path) ? "max-age=31536000, immutable" : "no-cache";
        response.setHeader("cache-control", policy);
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === "GET" && request.headers.accept?.includes("text/html");
    // `noindex` keeps a publicly posted share link out of search engines.
    if (root && wantsPage) return reply.header("x-robots-tag", "noindex").sendFile("index.html");
    throw new Refusal("not_found", "There is nothing at this address.");
  });
}
