import { FULL_IMPACT_FACTOR, SCORE_TERMS, SCORE_WEIGHTS, type ScoreTerm } from "@lamella/contract";
import { sql, type SQL } from "drizzle-orm";

/** Scores are ranked as whole points, so that ties and cursors are exact. */
export const POINTS_PER_SCORE = 1_000_000;

const TERMS: Record<ScoreTerm, string> = {
  topic: "(c.topic_ids is not null)::integer",
  subspecialty: "c.in_subspecialty::integer",
  evidence: "coalesce(6 - c.evidence_level, 0) / 5",
  // `least` ignores nulls, so a missing impact factor must become 0 first.
  impact: `least(coalesce(impact_factor::float8, 0) / ${FULL_IMPACT_FACTOR}, 1)`,
  network: "(c.orcids is not null)::integer",
  journal: "c.in_favorite::integer",
};

function pointsOf(term: ScoreTerm): string {
  return `(${Math.round(SCORE_WEIGHTS[term] * POINTS_PER_SCORE)} * ${TERMS[term]})::integer`;
}

/** Both read a candidate `c` and its journal's `impact_factor`. */
export const points: SQL = sql.raw(SCORE_TERMS.map(pointsOf).join(" + "));
export const scorePartsJson: SQL = sql.raw(
  `json_build_object(${SCORE_TERMS.map((term) => `'${term}', ${pointsOf(term)} / ${POINTS_PER_SCORE}::float8`)})`,
);
