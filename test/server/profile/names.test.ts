import { isFirstAuthor } from "@lamella/server/profile/firstAuthorship";
import { unifyJournalNames } from "@lamella/server/profile/journalNames";
import { SEED_TAXONOMY } from "@lamella/server/taxonomy/seedTaxonomy";
import { describe, expect, test } from "vitest";

const ORCID = "0000-0002-1825-0097";

function buildPerson(givenNames, familyName, aliases = []) {
  return { orcid: ORCID, name: `${givenNames} ${familyName}`, givenNames, familyName, aliases };
}

describe("isFirstAuthor", () => {
  test.each([
    ["Ingrid", "Solvær", "INGRID SOLVAER", true],
    ["Søren", "Brattli", "Brattli, Soren", true],
    ["Marcus T.", "Delacroix", "Delacroix MT", true],
    ["Marcus", "Delacroix", "Marcus T Delacroix Jr", true],
    ["Annelies", "van der Wolde", "A. Van Der Wolde", true],
    ["Min-Jun", "Seok", "Seok, Minjun", true],
    ["Ciarán", "O'Halloran", "O’Halloran, C.", true],
    ["Wei", "Chen", "Wen Chen", false],
    ["Wei", "Chen", "Wei Cheng", false],
    ["Wei", "Chen", "Chen L", false],
    ["Wei", "Chen", "Chen", false],
  ])("%s %s as %s: %s", (givenNames, familyName, name, expected) => {
    expect(isFirstAuthor(buildPerson(givenNames, familyName), [{ name, orcid: null }])).toBe(
      expected,
    );
  });

  test("matches an alias", () => {
    const person = buildPerson("Ana", "Silva", ["Ana Costa"]);
    expect(isFirstAuthor(person, [{ name: "Ana Costa", orcid: null }])).toBe(true);
  });

  test("rejects a namesake who has another iD", () => {
    const authors = [{ name: "Wei Chen", orcid: "0000-0002-1642-628X" }];
    expect(isFirstAuthor(buildPerson("Wei", "Chen"), authors)).toBe(false);
  });

  test("rejects a namesake when a later author has the person's iD", () => {
    const authors = [null, ORCID].map((orcid) => ({ name: "Wei Chen", orcid }));
    expect(isFirstAuthor(buildPerson("Wei", "Chen"), authors)).toBe(false);
  });
});

describe("unifyJournalNames", () => {
  const countJournals = (names) =>
    new Set(unifyJournalNames(names, SEED_TAXONOMY.journals).values()).size;

  test.each([
    ["J Ecol", "Journal of Ecology", "JOURNAL OF ECOLOGY"],
    ["Bone Joint J", "The bone & joint journal", "Bone and Joint Journal"],
    ["Am. J. Sports Med.", "The American Journal of Sports Medicine"],
    ["Clin Orthop Relat Res", "Clinical Orthopaedics & Related Research®"],
    ["Spine", "Spine (Phila Pa 1976)"],
    [
      "Arthroscopy",
      "Arthroscopy: The Journal of Arthroscopic & Related Surgery",
      "Arthroscopy - Journal of Arthroscopic and Related Surgery",
    ],
    [
      "Knee Surgery, Sports Traumatology, Arthroscopy",
      "Knee surgery, sports traumatology, arthroscopy : official journal of the ESSKA",
    ],
  ])("merges the spellings of %s", (...names) => {
    expect(countJournals(names)).toBe(1);
  });

  test.each([
    ["Cancer", "Cancers"],
    ["Spine", "The Spine Journal"],
    ["J Neuro", "Journal of Neurology", "Journal of Neuroscience"],
  ])("keeps %s apart from %s", (...names) => {
    expect(countJournals(names)).toBe(names.length);
  });

  test("keeps every listed journal apart", () => {
    const names = [...new Set(SEED_TAXONOMY.journals.map(({ name }) => name))];
    expect([...unifyJournalNames(names, SEED_TAXONOMY.journals).values()]).toEqual(names);
  });
});
