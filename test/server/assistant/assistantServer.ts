import { ANSWER_EVENT_SCHEMAS } from "@lamella/contract";
import { fetchPapers } from "@lamella/server/papers/fetchPapers";
import { createParser } from "eventsource-parser";

import { articleXml } from "../../support/articles";
import { startTestServer } from "../../support/testServer";

export const QUESTION = "Does tranexamic acid reduce blood loss in hip arthroplasty?";
export const POSITIVE_FINDING =
  "Blood loss was significantly lower with tranexamic acid than with placebo (620 vs 940 mL, P = .01).";
export const NULL_FINDING =
  "Tranexamic acid did not significantly reduce blood loss compared with placebo (710 vs 740 mL, P = .41).";

function buildTrial(pmid, patientCount, finding) {
  return articleXml({
    pmid,
    title: `Tranexamic acid and blood loss in total hip arthroplasty: a randomized trial of ${patientCount} patients`,
    types: ["Randomized Controlled Trial"],
    abstract: {
      METHODS: `We randomized ${patientCount} patients undergoing total hip arthroplasty to tranexamic acid or placebo.`,
      RESULTS: finding,
    },
  });
}

export function parseEvents(body) {
  const events = [];
  const onEvent = ({ event, data }) =>
    events.push({ event, data: ANSWER_EVENT_SCHEMAS[event].parse(JSON.parse(data)) });
  createParser({ onEvent }).feed(body);
  return events;
}

/** A server that holds two disagreeing trials, with a signed-in user and an empty thread. */
export async function startAssistantServer(env = {}) {
  const articles = [buildTrial(101, 240, POSITIVE_FINDING), buildTrial(102, 120, NULL_FINDING)];
  const server = await startTestServer({ articles, env });
  await fetchPapers(server.services, ["101", "102"], "interactive");
  const user = await server.signIn();
  const thread = await user.post("/assistant/threads", {});
  const threadPath = `/assistant/threads/${thread.body.id}`;

  return {
    ...server,
    user,
    threadPath,
    readUsedCount: async () => (await user.get("/assistant/quota")).body.used,
    async askQuestion(body = {}, path = threadPath) {
      const reply = await user.post(`${path}/messages`, { text: QUESTION, ...body });
      const events = reply.status === 200 ? parseEvents(reply.body) : [];
      return { ...reply, events, ...events.find(({ event }) => event === "done")?.data };
    },
    /** Makes the database reject answers, and returns the function that undoes it. */
    async rejectAnswerWrites() {
      await server.sql(
        "alter table assistant_messages add constraint no_answers check (role = 'user') not valid",
      );
      return () => server.sql("alter table assistant_messages drop constraint no_answers");
    },
  };
}
