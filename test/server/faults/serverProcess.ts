import { fork } from "node:child_process";
import { once } from "node:events";

import { onTestFailed, onTestFinished, vi } from "vitest";

import { TEST_NOW } from "../../support/testServer";

/** Upper bounds for a slow machine. No assertion depends on elapsed time. */
export const PROCESS_TEST_OPTIONS = { timeout: 900_000 };
const POLL_OPTIONS = { timeout: 300_000, interval: 100 };

export const waitUntil = (condition) => vi.waitUntil(condition, POLL_OPTIONS);

/** Starts Lamella as a child process with the settings of a test server, overridden by `env`. */
export async function startProcess(server, role, { env, shutdownTimeoutMs = 60_000 } = {}) {
  const environment = { ...server.environment, PROCESS_ROLE: role, PORT: "0", ...env };
  const child = fork(new URL("processMain.ts", import.meta.url), {
    execArgv: ["--import", "tsx"],
    env: {
      ...process.env,
      PROCESS_OPTIONS: JSON.stringify({ environment, now: TEST_NOW, shutdownTimeoutMs }),
    },
    silent: true,
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  const closed = once(child, "close");

  async function stopWithSignal(signal) {
    child.kill(signal);
    const [exitCode] = await closed;
    return exitCode;
  }

  onTestFinished(() => stopWithSignal("SIGKILL"));
  onTestFailed(() => console.error(`Output of the ${role} process:\n${output.slice(-4000)}`));
  const [url] = await Promise.race([
    once(child, "message"),
    closed.then(() => Promise.reject(new Error(`The ${role} process exited during startup.`))),
  ]);

  async function sendRequest(user, method, path, body) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(user && { authorization: `Bearer ${user.token}` }),
        "content-type": "application/json",
      },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  }

  return { sendRequest, stopWithSignal, hasLogged: (text) => output.includes(text) };
}

/** Requests a code from `api`, and redeems it at `verifyingApi`. */
export async function signInOverHttp(server, api, verifyingApi = api) {
  const email = "ada@hospital.test";
  await api.sendRequest(null, "POST", "/auth/start", { email });
  const code = server.codeFor(email);
  return (await verifyingApi.sendRequest(null, "POST", "/auth/verify", { email, code })).body;
}
