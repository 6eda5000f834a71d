import { articleXml } from "../../support/articles";
import { startTestServer } from "../../support/testServer";

export const JOSE = { orcid: "0000-0002-1642-628X", foreName: "José", lastName: "García-Ruiz" };
export const MINA = { orcid: "0000-0002-1825-0097", foreName: "Mina", lastName: "Park" };
export const OMAR = { orcid: "0000-0001-5109-3700", foreName: "Omar", lastName: "Said" };
export const JOSE_WITHOUT_ID = { ...JOSE, orcid: undefined };

/** Builds an article outside orthopedics, which only a follow brings into a feed. */
export const buildArticle = (fields) =>
  articleXml({ title: "Inhaled steroids for asthma", ...fields });

export const followResearcher = (user, { orcid, foreName, lastName }) =>
  user.put(`/follows/${orcid}`, { name: `${foreName} ${lastName}` });

export async function listPmids(user, path) {
  const { items } = (await user.get(path)).body;
  return items.map((item) => Number((item.paper ?? item).pmid));
}

/** `works` are the works on JOSE's ORCID record. */
export async function startNetworkServer({ papers = [], works = [] } = {}) {
  const server = await startTestServer({
    articles: papers.map(buildArticle),
    researchers: [{ ...JOSE, institutions: ["Hospital del Norte"], works }, MINA, OMAR],
  });
  const user = await server.signIn({ subspecialties: ["spine"] });
  return {
    ...server,
    user,
    async followAndSync(researcher = JOSE) {
      await followResearcher(user, researcher);
      await server.runJobs();
    },
    async runScheduleAfter(duration) {
      server.clock.advance(duration);
      await server.tasks.queueDueResearchers();
      await server.runJobs();
    },
    listFollows: async () => (await user.get("/follows")).body.items,
  };
}
