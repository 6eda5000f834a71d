import { randomUUID } from "node:crypto";

import { buildMembershipKey, type RecordChange } from "@lamella/contract";
import { findOrCreateUser, updateUser } from "@lamella/server/account/users";
import { followResearcher } from "@lamella/server/network/followStore";
import { fetchUnheldPapers } from "@lamella/server/papers/fetchPapers";
import type { Services } from "@lamella/server/services";
import { applyServerChanges } from "@lamella/server/sync/applyServerChanges";
import { createTopic } from "@lamella/server/topics/editTopics";

import {
  SAMPLE_COLLECTIONS,
  SAMPLE_EMAIL,
  SAMPLE_FOLLOWS,
  SAMPLE_PROFILE,
  SAMPLE_TOPICS,
} from "../samples/sampleAccount";

const PAPERS_PER_COLLECTION = 5;

async function buildLibraryChanges(services: Services): Promise<RecordChange[]> {
  const changes: RecordChange[] = [];
  for (const { name, query, note } of SAMPLE_COLLECTIONS) {
    const { pmids } = await services.pubmed.search(query, {
      limit: PAPERS_PER_COLLECTION,
      priority: "background",
    });
    await fetchUnheldPapers(services, pmids, "background");
    const id = randomUUID();
    const timestamp = services.now().toISOString();
    changes.push({ kind: "collection", key: id, value: { name, createdAt: timestamp } });
    for (const pmid of pmids) {
      changes.push(
        { kind: "saved", key: pmid, value: { savedAt: timestamp } },
        { kind: "membership", key: buildMembershipKey(id, pmid), value: { addedAt: timestamp } },
      );
    }
    if (pmids[0]) changes.push({ kind: "note", key: pmids[0], value: { text: note } });
  }
  return changes;
}

/** Fills the sample account once for each database, so later edits to it survive a restart. */
export async function seedSampleAccount(services: Services): Promise<void> {
  const user = await findOrCreateUser(services, SAMPLE_EMAIL);
  if (user.onboarded) return;
  await applyServerChanges(services, user, await buildLibraryChanges(services));
  await updateUser(services, user, SAMPLE_PROFILE);
  for (const topic of SAMPLE_TOPICS) await createTopic(services, user, topic);
  for (const follow of SAMPLE_FOLLOWS) await followResearcher(services, user.id, follow);
}
