import { insertOperator } from "@/features/topics/queryOperators";

test.each([
  ["knee|", "AND", "knee AND |"],
  ["knee | graft", "OR", "knee OR |graft"],
  ["meniscus |", "[tiab]", "meniscus[tiab] |"],
  ["(hip OR knee|) AND pain", "[MeSH]", "(hip OR knee[MeSH]|) AND pain"],
])("%s with %s gives %s", (before, operator, after) => {
  expect(insertOperator(before.replace("|", ""), before.indexOf("|"), operator)).toEqual({
    query: after.replace("|", ""),
    cursor: after.indexOf("|"),
  });
});
