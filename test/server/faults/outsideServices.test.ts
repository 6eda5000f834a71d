import { describe, expect, test } from "vitest";

import { startTestServer } from "../../support/testServer";
import { startTcpServer } from "./tcpServer";

// Faults below HTTP and SMTP. Each client's own tests cover bad statuses and bodies.
describe.each([
  ["never answers", () => {}],
  ["resets the connection", (socket) => socket.resetAndDestroy()],
  ["sends binary garbage", (socket) => socket.end(Buffer.from("00fffe800d0a0d0a", "hex"))],
])("a service that %s", (_, handleConnection) => {
  async function startServer(setting, buildUrl = (host) => `http://${host}/`) {
    const { port } = await startTcpServer(handleConnection);
    const env = { [setting]: buildUrl(`127.0.0.1:${port}`) };
    return startTestServer({ env, callTiming: { timeoutMs: 100 } });
  }

  test("is reported as mail_unavailable for SMTP", async () => {
    const server = await startServer("SMTP_URL", (host) => `smtp://${host}?greetingTimeout=100`);
    const reply = await server.stranger.post("/auth/start", { email: "ada@hospital.test" });
    expect(reply).toMatchObject({ status: 503, body: { code: "mail_unavailable" } });
  });

  test("is reported as pubmed_unavailable for PubMed", async () => {
    const user = await (await startServer("PUBMED_URL")).signIn();
    const reply = await user.post("/topics/test", { query: "asthma" });
    expect(reply).toMatchObject({ status: 503, body: { code: "pubmed_unavailable" } });
  });

  test("is reported as unavailable for ORCID", async () => {
    const { services } = await startServer("ORCID_URL");
    await expect(
      services.orcid.searchResearchers("Ada Tester", "interactive"),
    ).rejects.toMatchObject({ fault: "unavailable" });
  });
});
