import { createModelClient } from "@lamella/server/assistant/model/modelClient";
import { expect, onTestFinished, test, vi } from "vitest";

import { startModelStandIn } from "../../../dev/model/modelStandIn";
import { NULL_FINDING, POSITIVE_FINDING, startAssistantServer } from "./assistantServer";

const PARAPHRASE =
  "Tranexamic acid significantly reduced blood loss compared with placebo (620 vs 940 mL, P = .01).";

async function startModel(behavior) {
  const model = await startModelStandIn(behavior);
  onTestFinished(model.close);
  return model;
}

async function askWithModel(behavior, body = {}) {
  const model = await startModel(behavior);
  const { askQuestion, logLines } = await startAssistantServer({ MODEL_URL: model.baseUrl });
  return { ...(await askQuestion(body)), model, logLines };
}

function editFirstLine(fields) {
  return { editLines: ([first, ...rest]) => [{ ...first, ...fields }, ...rest] };
}

function expectDefaultAnswer({ text }) {
  expect(text.toLowerCase()).toContain(`${POSITIVE_FINDING.toLowerCase()} [1]`);
  expect(text.toLowerCase()).toContain(`${NULL_FINDING.toLowerCase()} [2]`);
}

test("a supported sentence is sent, and its source keeps the passage", async () => {
  const { message } = await askWithModel(editFirstLine({ sentence: PARAPHRASE }));
  expect(message.text.toLowerCase()).toContain(`${PARAPHRASE.toLowerCase()} [1]`);
  expect(message.sources[0].passages).toEqual([POSITIVE_FINDING]);
});

test.each([
  ["a changed number", { sentence: PARAPHRASE.replace("620", "320") }],
  ["an invented passage", { passage: PARAPHRASE, sentence: PARAPHRASE }],
  ["a fragment", { passage: "Blood loss was significantly lower", sentence: PARAPHRASE }],
  ["the wrong source", { source: 2, sentence: PARAPHRASE }],
])("a line with %s is replaced by the passage", async (_, fields) => {
  expectDefaultAnswer((await askWithModel(editFirstLine(fields))).message);
});

test("uncited text never reaches the stream", async () => {
  const { body, message } = await askWithModel({
    editLines: (lines) => ["Double the dose.", ...lines],
  });
  expect(body).not.toContain("Double the dose");
  expectDefaultAnswer(message);
});

test("a disagreeing paper that the model omits is kept", async () => {
  const { message } = await askWithModel({ editLines: ([first]) => [first] });
  expectDefaultAnswer(message);
});

test("an outage gives the default answer and logs no question text", async () => {
  const { message, logLines } = await askWithModel({ failure: "outage" });
  expectDefaultAnswer(message);
  expect(logLines.join()).toContain("Model request failed");
  expect(logLines.join()).not.toMatch(/tranexamic/i);
});

test("the model is not called without enough evidence", async () => {
  const { message, model } = await askWithModel({}, { text: "Does bracing slow scoliosis?" });
  expect(message.citations).toEqual([]);
  expect(model.requests).toEqual([]);
});

test("OPENAI_* environment variables have no effect", async () => {
  const otherModel = await startModel();
  onTestFinished(() => void vi.unstubAllEnvs());
  vi.stubEnv("OPENAI_BASE_URL", otherModel.baseUrl);
  vi.stubEnv("OPENAI_API_KEY", "from-environment");
  vi.stubEnv("OPENAI_ORG_ID", "from-environment");
  vi.stubEnv("OPENAI_CUSTOM_HEADERS", "x-custom: from-environment");
  const { model } = await askWithModel();
  expect(JSON.stringify(model.requests[0].headers)).not.toContain("from-environment");
  expect(otherModel.requests).toEqual([]);
});

test("a stalled completion times out", async () => {
  const { baseUrl } = await startModel({ failure: "stall", editLines: () => ["partial line"] });
  const client = createModelClient({ MODEL_URL: baseUrl, MODEL_NAME: "default" }, 200);
  const lines = client.streamLines([{ role: "user", content: '{"sources":[]}' }]);
  await expect(lines[Symbol.asyncIterator]().next()).rejects.toThrow(/aborted/);
});
