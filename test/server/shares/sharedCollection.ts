import { randomUUID } from "node:crypto";

import { fetchPapers } from "@lamella/server/papers/fetchPapers";

import { articleXml } from "../../support/articles";
import { buildCollectionChanges, buildSyncBody } from "../../support/edits";
import { startTestServer } from "../../support/testServer";

export const pushChanges = (user, changes) => user.post("/sync", buildSyncBody(changes));

/** Starts a server on which `owner` shares PMIDs 1 to `paperCount`, with a note on PMID 1. */
export async function startSharedCollection({ mode = "read", paperCount = 3 } = {}) {
  const pmids = Array.from({ length: paperCount }, (_, index) => String(index + 1));
  const server = await startTestServer({ articles: pmids.map((pmid) => articleXml({ pmid })) });
  await fetchPapers(server.services, pmids, "interactive");
  const owner = await server.signIn();
  const collectionId = randomUUID();
  await pushChanges(owner, [
    ...buildCollectionChanges({ id: collectionId, name: "Journal club", pmids }),
    { kind: "note", key: "1", value: { text: "Private remark" } },
  ]);
  const { body: share } = await owner.post("/shares", { collectionId, mode });
  return { server, owner, collectionId, pmids, share, listPath: `/shared/${share.token}` };
}
