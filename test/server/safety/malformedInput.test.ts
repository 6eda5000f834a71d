import { routes } from "@lamella/contract";
import { expect, test } from "vitest";

import { convertInputSchema } from "../../../dev/openapi/jsonSchemas";
import { startTestServer } from "../../support/testServer";
import { listFieldPaths, replaceField } from "./fieldPaths";
import { JSON_VALUES, PLACEHOLDER, TEST_OPTIONS, URL_VALUES } from "./malformedValues";
import { createAccount, sendRequest, serializeRequest, startSafetyServer } from "./safetyServer";
import { VALID_REQUESTS } from "./validRequests";

const INPUT_PARTS = ["params", "query", "body"];
const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
const ZOD_DEFAULT_MESSAGE = /^(Invalid|Too big|Too small|Unrecognized)/;
const ERROR_LOG_LEVEL = 50;

function listSchemaFields(schema, prefix) {
  const alternatives = schema.anyOf ?? schema.oneOf ?? [];
  const children = Object.entries(schema.items ? [schema.items] : (schema.properties ?? {}));
  return [
    prefix,
    ...alternatives.flatMap((alternative) => listSchemaFields(alternative, prefix)),
    ...children.flatMap(([key, child]) => listSchemaFields(child, `${prefix}.${key}`)),
  ];
}

function buildMalformedRequest(route, input, path, encodedValue) {
  const { method, url, payload } = serializeRequest(route, replaceField(input, path, PLACEHOLDER));
  return {
    method,
    url: url.replace(PLACEHOLDER, () => encodedValue),
    payload: payload?.replace(`"${PLACEHOLDER}"`, () => encodedValue),
  };
}

/** A request that a limit refuses would never reach the code under test. */
async function resetLimits(server, { topicId }) {
  await server.sql("delete from rate_counters");
  await server.sql("delete from topics where id <> $1", [topicId]);
}

function expectSuccessOrClearError(reply, [part, fieldName], label) {
  if (reply.statusCode < 300) return;
  const { code, message, field } = reply.json();
  expect.soft([400, 404], label).toContain(reply.statusCode);
  expect.soft(message, label).not.toMatch(ZOD_DEFAULT_MESSAGE);
  // The router refuses an undecodable or overlong path before it has parameters.
  if (code === "invalid_input" && fieldName && part !== "params") {
    expect.soft(field?.split(".")[0], label).toBe(fieldName);
  }
}

test("the valid requests set every field of every route", async () => {
  const server = await startSafetyServer();
  const account = await createAccount(server);
  const coveredFields = [];
  for (const { name, buildInput } of VALID_REQUESTS) {
    const paths = listFieldPaths(await buildInput(account, server));
    coveredFields.push(...paths.map((path) => [name, ...path].join(".")));
  }

  const declaredFields = Object.entries(routes).flatMap(([name, route]) =>
    INPUT_PARTS.filter((part) => route[part]).flatMap((part) =>
      listSchemaFields(convertInputSchema(route[part]), `${name}.${part}`),
    ),
  );
  expect(declaredFields.filter((field) => !coveredFields.includes(field))).toEqual([]);
});

test("a malformed value in any field works or gets a clear error", TEST_OPTIONS, async () => {
  const server = await startSafetyServer();
  const account = await createAccount(server);

  for (const { name, route, buildInput } of VALID_REQUESTS) {
    const paths = listFieldPaths(await buildInput(account, server));
    for (const path of paths.filter(([part, fieldName]) => part === "body" || fieldName)) {
      await resetLimits(server, account);
      const values = path[0] === "body" ? JSON_VALUES : URL_VALUES;
      for (const [label, value] of Object.entries(values)) {
        const request = buildMalformedRequest(
          route,
          await buildInput(account, server),
          path,
          value,
        );
        const reply = await sendRequest(server, request, account.user.token);
        expectSuccessOrClearError(reply, path, `${name} with ${label} as ${path.join(".")}`);
      }
    }
  }
  // An event stream that fails has already sent status 200, so only the log shows it.
  expect(server.logLines.filter((line) => JSON.parse(line).level >= ERROR_LOG_LEVEL)).toEqual([]);
});

test("every route with a body refuses one that is oversized or not JSON", async () => {
  const server = await startTestServer();
  const { token } = await server.signIn();

  for (const [name, route] of Object.entries(routes).filter(([, { body }]) => body)) {
    const sendBody = async (payload) =>
      (await sendRequest(server, { method: route.method, url: route.path, payload }, token)).json();
    const oversizedBody = `"${"k".repeat(route.bodyLimitBytes ?? DEFAULT_BODY_LIMIT_BYTES)}"`;
    expect((await sendBody(oversizedBody)).code, name).toBe("too_large");
    expect((await sendBody("{")).message, name).toBe("Send the body as valid JSON.");
    expect((await sendBody('{"__proto__":{}}')).code, name).toBe("invalid_input");
  }
});

test("a message names the field and its rule", async () => {
  const server = await startTestServer();
  const user = await server.signIn();
  const replies = await Promise.all([
    user.get("/feed?limit=1000"),
    user.get("/feed?limit=1&limit=2"),
    user.get("/feed?levels=1,9"),
    user.get("/assistant/threads?offset=1.5"),
    user.post("/exports", {}),
    user.post("/exports", []),
    user.post("/billing/verify", { store: "apple", receipt: " " }),
    user.delete("/passkeys/1"),
  ]);
  expect(replies.map(({ body }) => body.message)).toEqual([
    'The field "limit" must be at most 100.',
    'The field "limit" must be a number.',
    'The field "levels.1" must be 1, 2, 3, 4, or 5.',
    'The field "offset" must be a whole number.',
    'The field "format" is missing.',
    "The input must be an object.",
    'The field "receipt" must have at least 1 character.',
    'The field "id" is not in the right format.',
  ]);
});
