import { randomUUID } from "node:crypto";

import { fetchPapers } from "@lamella/server/papers/fetchPapers";

import { articleXml } from "../../support/articles";
import { buildSyncBody } from "../../support/edits";
import { PUBLIC_URL } from "../../support/softwareAuthenticator";
import { startTestServer } from "../../support/testServer";
import { createPopulatedAccount } from "../account/populatedAccount";
import { NULL_FINDING, POSITIVE_FINDING } from "../assistant/assistantServer";
import { startSpeechServer } from "../audio/audioServer";
import { ANA, BEN } from "../profile/profileServer";

/** Answers the assistant's `QUESTION`, and matches the account's topic. */
function buildTrial(pmid, finding) {
  return articleXml({
    pmid,
    title: `Tranexamic acid and blood loss in total hip arthroplasty: randomized trial ${pmid}`,
    types: ["Randomized Controlled Trial"],
    abstract: {
      METHODS: "We recorded blood loss and stiffness in 240 patients.",
      RESULTS: finding,
    },
  });
}

/** A server with every optional feature enabled, which holds papers 1 to 3. */
export async function startSafetyServer(env = {}) {
  const speech = await startSpeechServer();
  const server = await startTestServer({
    env: { PUBLIC_URL, ...speech.settings, ...env },
    articles: [
      articleXml({ pmid: 1 }),
      buildTrial(2, POSITIVE_FINDING),
      buildTrial(3, NULL_FINDING),
    ],
    researchers: [
      { ...ANA, works: [{ title: "By Ana" }] },
      { ...BEN, works: [] },
    ],
  });
  await fetchPapers(server.services, ["1", "2", "3"], "interactive");
  return { ...server, speech };
}

export function saveNote(user, text) {
  return user.post("/sync", buildSyncBody([{ kind: "note", key: "1", value: { text } }]));
}

/** A Premium user who owns one record of each type, and has hidden paper 1. */
export async function createAccount(server) {
  const account = await createPopulatedAccount(server);
  const { user } = account;
  const getFirstId = async (path) => (await user.get(path)).body.items[0].id;
  const note = `Private note ${randomUUID()}`;
  await saveNote(user, note);
  return {
    ...account,
    note,
    code: server.codeFor(user.email),
    topicId: await getFirstId("/topics"),
    threadId: await getFirstId("/assistant/threads"),
    passkeyId: await getFirstId("/passkeys"),
  };
}

export function listOwnedIds({ user, topicId, threadId, passkeyId, share }) {
  return [user.id, topicId, threadId, passkeyId, share.id, share.collectionId];
}

export function serializeRequest({ method, path }, { params, query, body }) {
  const pathname = path.replace(/:(\w+)/g, (_match, name) => params[name]);
  const url = query ? `${pathname}?${new URLSearchParams(query)}` : pathname;
  return { method, url, payload: JSON.stringify(body) };
}

export function sendRequest(server, request, token) {
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(request.payload && { "content-type": "application/json" }),
  };
  return server.api.inject({ ...request, headers });
}
