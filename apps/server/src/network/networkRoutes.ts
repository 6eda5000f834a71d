import { routes } from "@lamella/contract";

import type { Serve } from "../http/serve";
import type { Services } from "../services";
import { followResearcher, listFollows, unfollowResearcher } from "./followStore";
import { listCoauthors } from "./listCoauthors";
import { listNewWork, listPapersByName, listPapersByOrcid } from "./listPapers";
import { spendOrcidAllowance } from "./orcidAllowance";
import { parseResearcherQuery } from "./parseResearcherQuery";
import { requestResearcherSync } from "./researcherSchedule";

export function serveNetwork(serve: Serve, services: Services): void {
  const { db } = services;

  serve(routes.listFollows, async ({ user }) => ({ items: await listFollows(db, user.id) }));

  serve(routes.followResearcher, ({ user, params, body }) =>
    followResearcher(services, user.id, { orcid: params.orcid, name: body.name }),
  );

  serve(routes.unfollowResearcher, ({ user, params }) =>
    unfollowResearcher(db, user.id, params.orcid),
  );

  serve(routes.listNewWork, ({ user, query }) => listNewWork(services, user.id, query.offset));

  serve(routes.listCoauthors, async ({ user }) => ({ items: await listCoauthors(db, user) }));

  serve(routes.searchResearchers, async ({ user, query }) => {
    const text = parseResearcherQuery(query.q);
    await spendOrcidAllowance(services, user.id);
    return { items: await services.orcid.searchResearchers(text, "interactive") };
  });

  serve(routes.syncResearcher, ({ user, params }) =>
    requestResearcherSync(services, user.id, params.orcid),
  );

  serve(routes.listResearcherPapers, ({ params, query }) =>
    listPapersByOrcid(db, params.orcid, query.offset),
  );

  serve(routes.listAuthorPapers, ({ query }) => listPapersByName(db, query.name, query.offset));
}
