import type { FeedQuery } from "@lamella/contract";

/** A matrix cell, a topic or a journal, listed in place of the user's own feed. */
export type FeedSubject = Pick<FeedQuery, "subspecialty" | "topic" | "journal">;

export function subjectOf({ subspecialty, topic, journal }: FeedSubject): FeedSubject | undefined {
  return subspecialty || topic || journal ? { subspecialty, topic, journal } : undefined;
}
