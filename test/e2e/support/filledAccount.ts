import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { buildCollectionChanges, buildSyncBody } from "../../support/edits";
import { createAccount, grantPremium } from "./accounts";
import { SAMPLE_FOLLOWS, SAMPLE_PROFILE, SAMPLE_TOPICS } from "./devModules";

const QUESTION = "Does tranexamic acid reduce blood loss in hip arthroplasty?";

async function createAnsweredThread(backend, { call, token }) {
  const thread = await call("POST", "/assistant/threads", {});
  const response = await fetch(`${backend.url}/assistant/threads/${thread.id}/messages`, {
    method: "POST",
    headers: { "authorization": `Bearer ${token}`, "content-type": "application/json" },
    body: JSON.stringify({ text: QUESTION }),
  });
  expect(await response.text()).toContain("event: done");
  return thread;
}

async function createSearchedTopic({ call }) {
  const topic = await call("POST", "/topics", SAMPLE_TOPICS[0]);
  await expect
    .poll(() => call("GET", "/topics"), { timeout: 60_000 })
    .toMatchObject({ items: [{ searching: false }] });
  return topic;
}

/** Creates a Premium account with data on every screen, and returns it with that data's ids. */
export async function createFilledAccount(backend) {
  const account = await createAccount(backend, SAMPLE_PROFILE);
  const { call } = account;
  await grantPremium(account);

  const { items } = await call("GET", "/feed?limit=3");
  const pmids = items.map(({ paper }) => paper.pmid);
  const collectionId = randomUUID();
  const note = { kind: "note", key: pmids[0], value: { text: "Present this one next." } };
  const changes = [...buildCollectionChanges({ id: collectionId, pmids }), note];
  await call("POST", "/sync", buildSyncBody(changes));

  const share = await call("POST", "/shares", { collectionId, mode: "copy" });
  const { orcid, name } = SAMPLE_FOLLOWS[0];
  await call("PUT", `/follows/${orcid}`, { name });
  const thread = await createAnsweredThread(backend, account);
  const topic = await createSearchedTopic(account);

  return {
    account,
    ids: {
      pmid: pmids[0],
      collectionId,
      token: share.token,
      orcid,
      threadId: thread.id,
      topicId: topic.id,
    },
  };
}
