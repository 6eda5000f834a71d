import { eq } from "drizzle-orm";

import { users } from "../db/schema/accounts";
import { profiles } from "../db/schema/profiles";
import { OrcidError } from "../orcid/errors";
import type { OrcidWork } from "../orcid/orcidClient";
import { fillStoredPmids, resolveWorkPmids } from "../orcid/resolveWorkPmids";
import type { CallPriority } from "../outside/callSlots";
import { PubmedQueryError, PubmedUnavailableError } from "../pubmed/errors";
import type { Services } from "../services";
import { buildPublications } from "./buildPublications";
import { type FetchedProfile, saveFault, saveProfile } from "./profileStore";

/** Returns null if PubMed fails, which must not hold back the publication list. */
async function tryResolvePmids(
  services: Services,
  works: OrcidWork[],
  priority: CallPriority,
): Promise<OrcidWork[] | null> {
  try {
    return await resolveWorkPmids(services, works, priority);
  } catch (err) {
    if (!(err instanceof PubmedUnavailableError || err instanceof PubmedQueryError)) throw err;
    services.log.warn({ err }, "Could not resolve a profile's works in PubMed");
    return null;
  }
}

async function fetchProfile(
  services: Services,
  orcidId: string,
  priority: CallPriority,
): Promise<FetchedProfile> {
  const person = await services.orcid.fetchPerson(orcidId, priority);
  const listedWorks = await services.orcid.fetchWorks(person.orcid, priority);
  const resolvedWorks = await tryResolvePmids(services, listedWorks, priority);
  const works = resolvedWorks ?? (await fillStoredPmids(services.db, listedWorks));
  const rows = await buildPublications(services, person, works, priority);
  return { person, rows, isComplete: resolvedWorks !== null };
}

export async function syncProfile(services: Services, userId: string): Promise<void> {
  const [profile] = await services.db
    .select({ orcidId: users.orcidId, syncedAt: profiles.syncedAt, fault: profiles.fault })
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(eq(profiles.userId, userId));
  if (!profile?.orcidId) return;

  const link = { userId, orcidId: profile.orcidId };
  const isFirstAttempt = !profile.syncedAt && !profile.fault;
  const priority = isFirstAttempt ? "interactive" : "background";
  try {
    await saveProfile(services, link, await fetchProfile(services, link.orcidId, priority));
  } catch (err) {
    if (!(err instanceof OrcidError)) throw err;
    services.log.warn({ err, userId }, "Could not sync a profile");
    await saveFault(services, link, err.fault);
  }
}
