import { orcidSchema } from "@lamella/contract";
import { expect, test } from "vitest";

test.each([
  "0000-0002-1642-628x",
  "000000021642628X",
  "0000 0002 1642 628X",
  "0000–0002–1642–628X",
  "orcid.org/0000-0002-1642-628X?lang=en",
  "ORCID iD: https://orcid.org/0000-0002-1642-628X",
])("%j is read as the iD", (typed) => {
  expect(orcidSchema.parse(typed)).toBe("0000-0002-1642-628X");
});

test("a wrong shape and a wrong checksum get their own messages", () => {
  expect(() => orcidSchema.parse("0000-0002-1825")).toThrow("16 digits");
  expect(() => orcidSchema.parse("0000-0002-1825-0098")).toThrow("mistyped digit");
});
