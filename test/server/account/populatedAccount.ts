import { randomUUID } from "node:crypto";

import { articleXml } from "../../support/articles";
import {
  buildCollectionChanges,
  buildFavoriteBody,
  buildHideBody,
  buildSyncBody,
} from "../../support/edits";
import {
  addPasskey,
  createSoftwareAuthenticator,
  PUBLIC_URL,
} from "../../support/softwareAuthenticator";
import { startTestServer } from "../../support/testServer";
import { ANA, BEN } from "../profile/profileServer";

export function startDeletionServer() {
  return startTestServer({
    env: { PUBLIC_URL },
    articles: [articleXml({ pmid: 1 })],
    researchers: [
      { ...ANA, works: [{ title: "By Ana" }] },
      { ...BEN, works: [] },
    ],
  });
}

/** Creates a user with a row in every user-owned table. Extend it when you add such a table. */
export async function createPopulatedAccount(server, query = "stiffness") {
  const user = await server.signIn({ subspecialties: ["knee"], orcidId: ANA.orcid });
  const receipt = { store: "google", receipt: `dev-purchase.${user.id}` };
  await user.post("/billing/verify", receipt);
  await user.post("/topics", { name: "My topic", query });
  await user.put(`/follows/${BEN.orcid}`, { name: "Ben Okafor" });
  await server.runJobs();

  const collectionId = randomUUID();
  const [journal] = await server.sql("select id from journals limit 1");
  await user.post(
    "/sync",
    buildSyncBody(buildCollectionChanges({ id: collectionId, pmids: ["1"] })),
  );
  await user.post("/sync", buildHideBody(1));
  await user.post("/sync", buildFavoriteBody(journal.id));
  const { body: share } = await user.post("/shares", { collectionId });

  const { body: thread } = await user.post("/assistant/threads", {});
  await user.post(`/assistant/threads/${thread.id}/messages`, {
    text: "Is knee stiffness common?",
  });

  const authenticator = createSoftwareAuthenticator();
  await addPasskey(user, authenticator);
  await user.post("/passkeys/options");
  await server.stranger.post("/auth/start", { email: user.email });
  return { user, share, authenticator, receipt };
}
