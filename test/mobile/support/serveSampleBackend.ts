// The entry point of the child process that `startSampleBackend` forks.
import { once } from "node:events";
import { setTimeout } from "node:timers/promises";

import { signInCodeOf } from "../../../dev/mail/signInCode";
import { seedSampleAccount } from "../../../dev/run/seedSampleAccount";
import { startBackend } from "../../../dev/run/startBackend";
import { createThrowawayDatabase } from "../../../dev/run/throwawayDatabase";
import { SAMPLE_EMAIL, SAMPLE_FOLLOWS } from "../../../dev/samples/sampleAccount";
import { buildSyncBody } from "../../support/edits";

const POLL_INTERVAL_MS = 200;

async function callApi({ url, token }, path, body) {
  const response = await fetch(url + path, {
    method: body ? "POST" : "GET",
    headers: { "authorization": `Bearer ${token}`, "content-type": "application/json" },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${path} returned ${response.status}: ${text}`);
  return response.headers.get("content-type").includes("json") ? JSON.parse(text) : text;
}

async function pollApi(session, path, isReady) {
  for (;;) {
    const body = await callApi(session, path);
    if (isReady(body)) return body;
    await setTimeout(POLL_INTERVAL_MS);
  }
}

async function signIn(backend) {
  await callApi(backend, "/auth/start", { email: SAMPLE_EMAIL });
  while (backend.mail.messages.length === 0) await setTimeout(POLL_INTERVAL_MS);
  const code = signInCodeOf(backend.mail.messages[0]);
  const { token, user } = await callApi(backend, "/auth/verify", { email: SAMPLE_EMAIL, code });
  return { url: backend.url, token, user };
}

async function prepareSample(backend) {
  const session = await signIn(backend);
  await pollApi(session, "/feed", (feed) => feed.checkedAt && feed.backfillProgress === null);
  await seedSampleAccount(backend.services);
  const topics = await pollApi(session, "/topics", ({ items }) =>
    items.every(({ searching }) => !searching),
  );
  const profile = await pollApi(session, "/profile", ({ syncedAt }) => syncedAt);
  const feed = await callApi(session, "/feed");
  const { records } = await callApi(session, "/sync", buildSyncBody([]));
  const note = records.find(({ kind }) => kind === "note");
  const [collectionId] = records.find(({ key }) => key.endsWith(`:${note.key}`)).key.split(":");
  const thread = await callApi(session, "/assistant/threads", {});
  const question = "Which ACL graft fails least?";
  await callApi(session, `/assistant/threads/${thread.id}/messages`, { text: question });
  return {
    ...session,
    user: await callApi(session, "/me"),
    week: feed.weekStart,
    feedPaper: feed.items[0].paper,
    savedPaper: await callApi(session, `/papers/${note.key}`),
    collectionId,
    share: await callApi(session, "/shares", { collectionId }),
    topic: topics.items[0],
    topicMatches: await callApi(session, `/topics/${topics.items[0].id}/matches`),
    researcher: SAMPLE_FOLLOWS[0],
    threadId: thread.id,
    question,
    profile,
  };
}

const parentDisconnected = once(process, "disconnect");
const database = await createThrowawayDatabase();
let backend;
try {
  backend = await startBackend({ databaseUrl: database.url, settings: { LOG_LEVEL: "error" } });
  const sampleSent = prepareSample(backend).then((sample) => process.send(sample));
  await Promise.race([sampleSent, parentDisconnected]);
  await parentDisconnected;
} finally {
  await backend?.stop();
  await database.drop();
}
