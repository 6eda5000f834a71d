import { fork } from "node:child_process";
import { once } from "node:events";
import { runInThisContext } from "node:vm";

import { answerWith, reply } from "./serverDouble";

// Inside Jest's sandbox, `fetch` is Expo's, which needs a native module.
const nodeFetch = runInThisContext("fetch");

/** Runs the real server on the sample account, in a child process because it needs Node's globals. */
export function startSampleBackend() {
  const child = fork(require.resolve("./serveSampleBackend.ts"), { execArgv: ["--import", "tsx"] });
  const exited = once(child, "exit");
  answerWith(async (url, { method, headers, body }) => {
    const response = await nodeFetch(url, { method, headers, body });
    return reply(response.status, await response.text());
  });
  return {
    sample: new Promise((resolve, reject) => {
      child.once("message", resolve);
      child.once("exit", (code) => reject(new Error(`The backend exited with code ${code}.`)));
    }),
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}
