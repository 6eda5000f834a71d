import { onlineManager } from "@tanstack/react-query";

import { createRuntime } from "@/services/runtime";
import { useSessionStore } from "@/stores/sessionStore";

import { createMemoryServices } from "../support/memoryServices";
import { answerWith, reply, someUser } from "../support/serverDouble";

const UNAUTHORIZED = reply(401, { code: "unauthorized", message: "Sign in again." });

let services, api, sessionKeeper, stop;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createMemoryServices();
  const runtime = createRuntime(services);
  ({ api, sessionKeeper } = runtime);
  stop = runtime.start();
  await jest.advanceTimersByTimeAsync(0);
  await sessionKeeper.begin("first-token", someUser);
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

test("fills the path and query, and sends the token", async () => {
  const fetch = answerWith(() => reply(200, {}));
  await api.readFeed({ query: { levels: "1,2", cursor: undefined, limit: 5 } });
  await api.readPaper({ params: { pmid: "1/2" } });
  expect(fetch.mock.calls.map(([url]) => url)).toEqual([
    "http://lamella.test/feed?levels=1%2C2&limit=5",
    "http://lamella.test/papers/1%2F2",
  ]);
  expect(fetch.mock.calls[0][1].headers.Authorization).toBe("Bearer first-token");
});

test("a refusal carries the server's words, and the app stays online", async () => {
  answerWith(() => reply(402, { code: "plan_limit", message: "No more topics." }));
  await expect(api.listTopics()).rejects.toMatchObject({ status: 402, message: "No more topics." });
  expect(onlineManager.isOnline()).toBe(true);
});

test("makes no call without a network", async () => {
  const fetch = answerWith(() => reply(200, {}));
  services.connectivity.set(false);
  await expect(api.readMe()).rejects.toMatchObject({ reason: "offline" });
  expect(fetch).not.toHaveBeenCalled();
});

test("gives up after 15 seconds", async () => {
  answerWith(
    (_, { signal }) => new Promise((_, reject) => signal.addEventListener("abort", reject)),
  );
  const failed = jest.fn();
  api.readMe().catch(failed);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed.mock.calls[0][0].reason).toBe("timeout");
  expect(onlineManager.isOnline()).toBe(false);
});

test.each([200, 401, 502])(
  "a proxy's %i page means offline, until the server is back",
  async (status) => {
    answerWith(() => reply(status, "<html>Guest Wi-Fi</html>"));
    await expect(api.readMe()).rejects.toMatchObject({ reason: "offline" });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(onlineManager.isOnline()).toBe(false);
    expect(useSessionStore.getState().session).not.toBeNull();

    answerWith(() => reply(200, { status: "ok" }));
    await jest.advanceTimersByTimeAsync(10_000);
    expect(onlineManager.isOnline()).toBe(true);
  },
);

test("a 401 clears the token and ends the session", async () => {
  answerWith(() => UNAUTHORIZED);
  await expect(api.readMe()).rejects.toMatchObject({ status: 401 });
  await jest.advanceTimersByTimeAsync(0);
  expect(useSessionStore.getState()).toMatchObject({ session: null, hasLapsed: true });
  expect(await services.tokenStore.read()).toBeNull();
});

test("a late 401 for an earlier token leaves the new session alone", async () => {
  answerWith(() => sessionKeeper.begin("second-token", someUser).then(() => UNAUTHORIZED));
  await expect(api.readMe()).rejects.toMatchObject({ status: 401 });
  await jest.advanceTimersByTimeAsync(0);
  expect(useSessionStore.getState().session?.token).toBe("second-token");
});

test("ending the session leaves nothing on the device", async () => {
  await sessionKeeper.end();
  expect(services.storage.values.size).toBe(0);
  expect(await services.tokenStore.read()).toBeNull();
});
