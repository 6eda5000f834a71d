import { recheckPurchases } from "../billing/recheckPurchases";
import { ingest } from "../ingest/ingest";
import { refreshPapers } from "../ingest/refreshPapers";
import { queueDueResearchers } from "../network/researcherSchedule";
import { syncResearcher } from "../network/syncResearcher";
import { queueDueProfiles } from "../profile/profileSchedule";
import { syncProfile } from "../profile/syncProfile";
import type { Services } from "../services";
import { runSearch } from "../topics/runSearch";
import { queueDueSearches } from "../topics/searchSchedule";
import { deleteSupersededJobs } from "./orphanedJobs";
import type { Jobs } from "./queue";
import { sweep } from "./sweep";

type Tasks = { [Name in keyof Jobs]: (job: Jobs[Name]) => Promise<void> };

/** Cron patterns, in UTC. */
export const SCHEDULE: Partial<Record<keyof Jobs, string>> = {
  ingest: "5 */6 * * *",
  queueDueProfiles: "*/5 * * * *",
  queueDueResearchers: "*/5 * * * *",
  queueDueSearches: "* * * * *",
  recheckPurchases: "* * * * *",
  refreshPapers: "20 * * * *",
  sweep: "35 * * * *",
};

export function tasksFor(services: Services): Tasks {
  return {
    ingest: () => ingest(services),
    queueDueProfiles: () => queueDueProfiles(services),
    queueDueResearchers: () => queueDueResearchers(services),
    queueDueSearches: () => queueDueSearches(services),
    recheckPurchases: () => recheckPurchases(services),
    refreshPapers: () => refreshPapers(services),
    runSearch: ({ searchId }) => runSearch(services, searchId),
    async sweep() {
      await sweep(services);
      await deleteSupersededJobs(services.db);
    },
    syncProfile: ({ userId }) => syncProfile(services, userId),
    syncResearcher: ({ orcid }) => syncResearcher(services, orcid),
  };
}
