import { routes } from "@lamella/contract";
import { sql } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";

import { signInCodeOf } from "../../../dev/mail/signInCode";
import { startModelStandIn } from "../../../dev/model/modelStandIn";
import { startOrcidStandIn } from "../../../dev/orcid/server";
import { startTestServer } from "../../support/testServer";
import { QUESTION } from "../assistant/assistantServer";
import { ANA, BEN } from "../profile/profileServer";
import {
  createAccount,
  saveNote,
  sendRequest,
  serializeRequest,
  startSafetyServer,
} from "./safetyServer";
import { VALID_REQUESTS } from "./validRequests";

const QUESTION_KEYWORD = "tranexamic";
/** The base64url prefix of every JWT, such as those signed with a store's key. */
const JWT_PREFIX = "eyJ";

/** Every outside service has a key, and the model's error replies quote the question. */
async function startServerWithKeys() {
  const model = await startModelStandIn({ failure: "outage" });
  onTestFinished(model.close);
  const orcid = await startOrcidStandIn([ANA, BEN]);
  onTestFinished(orcid.close);
  const keys = {
    PUBMED_API_KEY: "pubmed-api-key",
    MODEL_API_KEY: "model-api-key",
    ...orcid.credentials,
  };
  const server = await startSafetyServer({ MODEL_URL: model.baseUrl, ...orcid.settings, ...keys });
  return {
    ...server,
    orcid,
    keys: [...Object.values(keys), server.speech.settings.SPEECH_API_KEY],
  };
}

async function sendValidRequests(server, account) {
  for (const { route, buildInput } of VALID_REQUESTS) {
    if (route === routes.signOut) continue;
    const request = serializeRequest(route, await buildInput(account, server));
    await sendRequest(server, request, account.user.token);
  }
}

function findLoggedSecrets(server, { user, share, note, receipt }) {
  const log = server.logLines.join("");
  const secrets = [
    ...server.keys,
    ...server.orcid.tokens,
    "PRIVATE KEY",
    JWT_PREFIX,
    user.token,
    user.email,
    share.token,
    receipt.receipt,
    note,
    QUESTION_KEYWORD,
  ];
  // Six digits can occur by chance within a timestamp, or as the process id.
  const loggedNumbers = log.replace(/"pid":\d+/g, "").match(/\d+/g);
  return [
    ...secrets.filter((secret) => log.includes(secret)),
    ...server.mail.messages.map(signInCodeOf).filter((code) => loggedNumbers.includes(code)),
  ];
}

test("successful and refused requests log no secret", async () => {
  const server = await startServerWithKeys();
  const account = await createAccount(server);
  const { user, share, note } = account;

  await user.get(`/app/shared/${share.token}`);
  await user.get(`/shared/${share.token}%`);
  await sendRequest(
    server,
    { method: "POST", url: "/sync", payload: `{"text": ${note}` },
    user.token,
  );
  await sendValidRequests(server, account);

  expect(server.logLines.join("")).toContain('"route":"/shared/:token","status":200');
  expect(findLoggedSecrets(server, account)).toEqual([]);
});

test("failures of outside services log no secret", async () => {
  const server = await startServerWithKeys();
  const account = await createAccount(server);
  server.pubmed.fail("invalidKey");
  server.orcid.fail("garbage");
  server.stores.google.setFailure({ mode: "garbage" });
  server.speech.setFailure("outage");
  await server.mail.close();

  await account.user.patch("/me", { orcidId: BEN.orcid });
  await server.runJobs();
  await sendValidRequests(server, account);

  expect(server.logLines.map((line) => JSON.parse(line).msg)).toEqual(
    expect.arrayContaining([
      "The mail server did not take a sign-in code",
      "PubMed search failed; answering from stored papers",
      "Could not sync a profile",
      "Could not verify a purchase",
      "Model request failed",
      "Speech synthesis failed",
    ]),
  );
  expect(findLoggedSecrets(server, account)).toEqual([]);
});

test("writes that the database rejects log no secret", async () => {
  const server = await startServerWithKeys();
  const account = await createAccount(server);
  for (const table of [
    "users",
    "sign_in_codes",
    "sessions",
    "shares",
    "purchases",
    "sync_records",
    "assistant_messages",
  ]) {
    await server.sql(`alter table ${table} add check (false) not valid`);
  }

  const reply = await saveNote(account.user, `${account.note}, edited`);
  await sendValidRequests(server, account);

  expect(reply.body.code).toBe("server_error");
  expect(server.logLines.join("")).toContain("violates check constraint");
  expect(findLoggedSecrets(server, account)).toEqual([]);
});

test("a database error that quotes its input is logged without its message", async () => {
  const { services, logLines } = await startTestServer();
  for (const statement of [sql`select ${QUESTION}::uuid`, sql`select to_tsquery(${QUESTION})`]) {
    await services.db
      .execute(statement)
      .catch((err) => services.log.error({ err }, "Query failed"));
  }
  expect(logLines.map((line) => JSON.parse(line).err.code)).toEqual(["22P02", "42601"]);
  expect(logLines.join("")).not.toContain(QUESTION_KEYWORD);
});
