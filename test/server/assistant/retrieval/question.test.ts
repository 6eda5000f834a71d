import { formatPhrase } from "@lamella/server/assistant/retrieval/question/phrase";
import { resolveQuestion } from "@lamella/server/assistant/retrieval/question/resolveQuestion";
import { buildPubmedQuery } from "@lamella/server/assistant/retrieval/searchPubmed";
import fc from "fast-check";
import { expect, test } from "vitest";

const TXA_QUESTION = "Does tranexamic acid reduce blood loss in hip arthroplasty?";
const TXA_PHRASES = {
  focus: ["tranexamic acid"],
  outcome: ["blood loss"],
  setting: ["hip arthroplasty"],
};

function parseRoles(...questions) {
  const roles = {};
  for (const phrase of resolveQuestion(questions))
    (roles[phrase.role] ??= []).push(formatPhrase(phrase));
  return roles;
}

test.each([
  TXA_QUESTION,
  "does txa lower bleeding after THR",
  "whats the deal with txa shots, do they genuinely stop bleeding after a total hip",
  "DOES TXA REDUCE HAEMORRHAGE IN HIP REPLACEMENTS?",
  "In total hip arthroplasty (THA), what is the effect of tranexamic acid on blood loss?",
])("synonyms, abbreviations and spellings parse alike: %s", (question) => {
  expect(parseRoles(question)).toEqual(TXA_PHRASES);
});

test.each([
  "Mrs. Okafor, 71, MRN 448812, has a hip replacement on Tuesday. Does TXA reduce blood loss?",
  "john smith 67 years old is booked for a hip replacement, does txa reduce blood loss?",
  "Will TXA reduce blood loss in Peter Hand's hip replacement?",
])("a case description parses without the patient's details: %s", (question) => {
  expect(parseRoles(question)).toEqual(TXA_PHRASES);
});

test.each([
  ["what about in knees?", { setting: ["knee arthroplasty"] }],
  ["and infection risk?", { outcome: ["infection"] }],
  ["Is it safe?", { outcome: ["safety"] }],
  ["What about aspirin?", { focus: ["aspirin"] }],
  ["How does it compare with aspirin?", { focus: ["tranexamic acid", "aspirin"] }],
  ["in the elderly?", { setting: ["hip arthroplasty", "elderly"] }],
  ["and in spinal fusion?", { setting: ["spine fusion"] }],
])("a follow-up changes only what it names: %s", (followUp, expectedChange) => {
  expect(parseRoles(TXA_QUESTION, followUp)).toEqual({ ...TXA_PHRASES, ...expectedChange });
});

test("a complete question inherits nothing from the thread", () => {
  expect(parseRoles(TXA_QUESTION, "Does PRP help tennis elbow?")).toEqual({
    focus: ["platelet-rich plasma"],
    setting: ["lateral epicondylitis"],
  });
});

test.each([
  ["Does vitamin D prevent a broken hip?", { focus: ["vitamin D"], outcome: ["hip fracture"] }],
  [
    "Do NSAIDs delay fracture healing?",
    { focus: ["NSAID"], setting: ["fracture"], outcome: ["union"] },
  ],
  ["Early or delayed ACLR?", { focus: ["early ACL reconstruction", "delayed ACL reconstruction"] }],
  ["Should I repair the meniscus?", { focus: ["meniscus repair"] }],
  [
    "He has a scaphoid fracture. What is the nonunion risk with surgery vs nonop?",
    { focus: ["surgery", "non-operative"], outcome: ["non-union"], setting: ["scaphoid fracture"] },
  ],
  ["Does pain affect sleep?", { focus: ["pain"], outcome: ["sleep"] }],
])("a term's role follows from the sentence: %s", (question, expected) => {
  expect(parseRoles(question)).toEqual(expected);
});

test("unknown words and numbers never change the PubMed query", () => {
  const expected = buildPubmedQuery(resolveQuestion([TXA_QUESTION]));
  fc.assert(
    fc.property(fc.stringMatching(/^[Zz]q[a-z]{2,9}$/), fc.nat(), (name, number) => {
      const question = TXA_QUESTION.replace("?", ` for ${name} ${number}?`);
      expect(buildPubmedQuery(resolveQuestion([question]))).toBe(expected);
    }),
    { seed: 6 },
  );
});

test("any text parses, and yields a PubMed query without digits", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", maxLength: 80 }), (text) => {
      expect(
        buildPubmedQuery(resolveQuestion([text, `${text} 2-stage 1st rib`])) ?? "",
      ).not.toMatch(/\d/);
    }),
    { seed: 6 },
  );
});
