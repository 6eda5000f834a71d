import { type IsoDate, shiftDate } from "@lamella/contract";
import { linkSubspecialties } from "@lamella/server/conferences/linkSubspecialties";
import type { ConferenceSeed } from "@lamella/server/conferences/seed/conferenceSeed";
import type { Queryable } from "@lamella/server/db/database";
import { conferences } from "@lamella/server/db/schema/conferences";
import { upsertRows } from "@lamella/server/db/upsertRows";

const DAYS_FROM_DEADLINE_TO_START = 150;
const SAMPLES = [
  {
    name: "Sample Knee Congress",
    city: "Lisbon",
    subspecialtyIds: ["knee", "arthroplasty"],
    daysLeft: 10,
  },
  { name: "Sample Tendon Meeting", city: "Boston", subspecialtyIds: ["sports"], daysLeft: 29 },
  { name: "Sample Trauma Forum", city: "Denver", subspecialtyIds: ["trauma"], daysLeft: 53 },
  { name: "Sample Hip Symposium", city: "Montréal", subspecialtyIds: ["hip"], daysLeft: 3 },
  { name: "Sample Spine Week", city: "Barcelona", subspecialtyIds: ["spine"], daysLeft: -12 },
];

function buildSample(
  { daysLeft, ...sample }: (typeof SAMPLES)[number],
  today: IsoDate,
): ConferenceSeed {
  const id = sample.name.toLowerCase().replaceAll(" ", "-");
  const abstractDeadline = shiftDate(today, daysLeft);
  const startDate = shiftDate(abstractDeadline, DAYS_FROM_DEADLINE_TO_START);
  return {
    ...sample,
    id,
    abstractDeadline,
    startDate,
    endDate: shiftDate(startDate, 2),
    url: `https://example.org/${id}`,
  };
}

/** Upserts invented meetings with deadlines relative to the local date of `now`. */
export async function seedSampleConferences(db: Queryable, now: Date): Promise<void> {
  // The Swedish locale formats dates as ISO 8601.
  const today = now.toLocaleDateString("sv");
  const samples = SAMPLES.map((sample) => buildSample(sample, today));
  await upsertRows(db, conferences, samples);
  await linkSubspecialties(db, samples);
}
