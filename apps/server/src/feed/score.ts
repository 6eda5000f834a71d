import { FULL_IMPACT_FACTOR, SCORE_WEIGHTS } from "@lamella/contract";
import { sql, type SQL } from "drizzle-orm";

/** Scores are ranked as whole points, so that ties and cursors are exact. */
export const POINTS_PER_SCORE = 1_000_000;

const TERMS: Record<keyof typeof SCORE_WEIGHTS, string> = {
  topic: "(c.topic_ids is not null)::integer",
  subspecialty: "c.in_subspecialty::integer",
  evidence: "coalesce(6 - c.evidence_level, 0) / 5",
  // `least` ignores nulls, so a missing impact factor must become 0 first.
  impact: `least(coalesce(j.impact_factor::float8, 0) / ${FULL_IMPACT_FACTOR}, 1)`,
  network: "(c.orcids is not null)::integer",
  journal: "c.in_favorite::integer",
};

const weightedTerms = Object.entries(SCORE_WEIGHTS).map(
  ([name, weight]) =>
    `${Math.round(weight * POINTS_PER_SCORE)} * ${TERMS[name as keyof typeof TERMS]}`,
);

/** The points of a candidate `c` in a journal `j`. */
export const points: SQL = sql.raw(`(${weightedTerms.join(" + ")})::integer`);
