import { readStanding } from "@lamella/server/papers/standing";
import { expect, test } from "vitest";

const standingOf = (fields) =>
  readStanding({ title: "A trial", publicationTypes: [], links: [], ...fields });

test.each([
  "Correction to: Graft choice in young athletes",
  "Correction: Graft choice in young athletes",
  "Corrigendum to 'Graft choice'",
  "Erratum.",
  "Letter to the editor regarding graft choice",
  "Reply to Okafor et al.",
  'Response to "Graft choice in young athletes"',
  "Comment on: graft choice",
  "Editorial Commentary: Grafts need time",
  "Graft choice in young athletes: Response.",
  "Retraction Note: Graft choice",
])("an untagged record titled %j is a notice", (title) => {
  expect(standingOf({ title }).isNotice).toBe(true);
});

test.each([
  "Correction of hallux valgus by distal osteotomy",
  "Correction to neutral alignment does not improve knee scores",
  "Response to chemotherapy in osteosarcoma",
  "Retraction of the torn supraspinatus predicts failure",
  "Re-tear after rotator cuff repair",
  "Letters of recommendation in residency selection",
  "Correspondence between radiographs and MRI",
  "Retracted rotator cuff tears: a series",
])("a paper titled %j stands", (title) => {
  expect(standingOf({ title })).toMatchObject({ isNotice: false, retracted: false });
});

test("types are known by id, and links flag the paper that they point from", () => {
  expect(standingOf({ publicationTypes: [{ ui: "D016440", name: "Renamed" }] }).isNotice).toBe(
    true,
  );
  expect(standingOf({ publicationTypes: [{ ui: null, name: "Preprint" }] }).preprint).toBe(true);
  const links = ["RetractionIn", "ExpressionOfConcernIn", "ErratumIn"].map((type) => ({ type }));
  expect(standingOf({ links })).toEqual({
    isNotice: false,
    retracted: true,
    preprint: false,
    expressionOfConcern: true,
  });
});
