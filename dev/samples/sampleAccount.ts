import type { UserChanges } from "@lamella/contract";

import { findSampleOrcid } from "./researchers";

export const SAMPLE_EMAIL = "surgeon@example.org";

export const SAMPLE_PROFILE: UserChanges = {
  role: "surgeon",
  subspecialties: ["knee"],
  orcidId: findSampleOrcid("Solvær"),
};

/** The second works outside the account's subspecialty, so only the follow adds her papers. */
export const SAMPLE_FOLLOWS = [
  { orcid: findSampleOrcid("Ashgrove"), name: "Eleanor Ashgrove" },
  { orcid: findSampleOrcid("Mabaso"), name: "Thandiwe Mabaso" },
];

/** One fewer than the free plan allows, so that both adding a topic and the Paywall can be tried. */
export const SAMPLE_TOPICS = [
  { name: "ACL grafts", query: '"anterior cruciate ligament"[tiab] AND graft[tiab]' },
  { name: "Robotic knee arthroplasty", query: 'robotic[tiab] AND "knee arthroplasty"[tiab]' },
];

/** Filled by `query`, so that they work with any paper source. The first paper gets the `note`. */
export const SAMPLE_COLLECTIONS = [
  {
    name: "Journal club",
    query: '"knee arthroplasty"[ti] AND randomized[ti]',
    note: "Present this one next. Compare the effect with the MCID, and ask who was blinded.",
  },
  {
    name: "ACL graft choice",
    query: '(ACL[ti] OR "anterior cruciate ligament"[ti]) AND (graft[ti] OR autograft[ti])',
    note: "Check the age range and the loss to follow-up before quoting this in clinic.",
  },
  {
    name: "Meniscus lecture",
    query: "meniscus[ti] OR meniscal[ti]",
    note: "A possible opening slide for the residents. Get the full text for the figures.",
  },
];
