import { TZDate } from "@date-fns/tz";
import type { Digest, User } from "@lamella/contract";
import { formatISO } from "date-fns/formatISO";

import type { Services } from "../services";
import { findLatestIssue } from "./findLatestIssue";
import { listNearDeadlines } from "./listNearDeadlines";
import { readDigestPapers } from "./readDigestPapers";

export async function readDigest(
  services: Services,
  user: User,
  timeZone: string,
): Promise<Digest> {
  const now = services.now();
  const issue = findLatestIssue(user, timeZone, now);
  const today = formatISO(new TZDate(now, timeZone), { representation: "date" });
  const [papers, deadlines] = await Promise.all([
    readDigestPapers(services.db, user, issue),
    listNearDeadlines(services.db, user, today),
  ]);
  return { ...issue, ...papers, deadlines };
}
