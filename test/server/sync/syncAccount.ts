import { articleXml } from "../../support/articles";
import { buildSyncBody } from "../../support/edits";
import { startTestServer } from "../../support/testServer";

/** A signed-in account on a server that holds PMIDs 1 and 2. */
export async function startSyncAccount() {
  const server = await startTestServer({ articles: [1, 2].map((pmid) => articleXml({ pmid })) });
  await server.tasks.ingest();
  const user = await server.signIn();

  async function pushChanges(changes, options) {
    return (await user.post("/sync", buildSyncBody(changes, options))).body;
  }

  async function readValues(kind) {
    const { records } = await pushChanges([]);
    return records
      .filter((record) => record.kind === kind && record.value)
      .map((record) => record.value);
  }

  return { server, user, pushChanges, readValues };
}

export const buildNote = (text, overrides) => ({
  kind: "note",
  key: "1",
  value: { text },
  ...overrides,
});

export const getStatuses = (reply) => reply.results.map((result) => result.status);
