import { profileSchema } from "@lamella/contract";

import { startTestServer } from "../../support/testServer";

export const ANA = { orcid: "0000-0002-1825-0097", foreName: "Ana", lastName: "Gonçalves" };
export const BEN = { orcid: "0000-0002-1642-628X", foreName: "Ben", lastName: "Okafor" };

/** A signed-in user without a link. ORCID has ANA, with `works`, and BEN. */
export async function startProfileServer({ works = [{ title: "First" }], articles = [] } = {}) {
  const researchers = [
    { ...ANA, works },
    { ...BEN, works: [{ title: "By Ben" }] },
  ];
  const server = await startTestServer({ researchers, articles });
  const user = await server.signIn({ role: "surgeon", subspecialties: ["knee"] });
  const readProfile = async () => profileSchema.strict().parse((await user.get("/profile")).body);
  return {
    ...server,
    user,
    readProfile,
    listTitles: async () => (await readProfile()).publications.map(({ title }) => title),
    async linkAndSync() {
      await user.patch("/me", { orcidId: ANA.orcid });
      await server.runJobs();
      return readProfile();
    },
    async runScheduleAfter(duration) {
      server.clock.advance(duration);
      await server.tasks.queueDueProfiles({});
      await server.runJobs();
    },
  };
}
