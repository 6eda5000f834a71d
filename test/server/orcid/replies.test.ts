import { existsSync, readFileSync } from "node:fs";

import { firstContributorsReplySchema } from "@lamella/server/orcid/contributorsReply";
import { personReplySchema, searchReplySchema } from "@lamella/server/orcid/personReplies";
import { readResponse } from "@lamella/server/orcid/readResponse";
import { worksReplySchema } from "@lamella/server/orcid/worksReply";
import { describe, expect, test } from "vitest";

const REPLY_DIRECTORY = "../shared/services/replies/orcid";

function buildSummary(ids, fields = {}) {
  const externalIds = ids.map(([type, value, relationship = "self"]) => ({
    "external-id-type": type,
    "external-id-value": value,
    "external-id-relationship": relationship,
  }));
  return {
    "put-code": 1,
    "type": "journal-article",
    "external-ids": { "external-id": externalIds },
    ...fields,
  };
}

const parseGroup = (...summaries) =>
  worksReplySchema.parse({ group: [{ "work-summary": summaries }] });

describe("a group of works", () => {
  test("keeps the preferred summary's DOI and takes a sibling's PMID", () => {
    const sibling = buildSummary(
      [
        ["doi", "10.5555/b"],
        ["pmid", "7"],
      ],
      { "put-code": 2 },
    );
    expect(parseGroup(buildSummary([["doi", "10.5555/a"]]), sibling)).toMatchObject([
      { putCode: "1", doi: "10.5555/a", pmid: "7" },
    ]);
  });

  test.each([
    [["doi", "https://doi.org/10.5555/ABC "], { doi: "10.5555/abc" }],
    [["doi", "10.5555/issue", "part-of"], { doi: null }],
    [["pmid", "PMID: 123"], { pmid: "123" }],
    [["pmid", "PMC123"], { pmid: null }],
    [["pmid", "99999999999"], { pmid: null }],
  ])("reads the identifier %j as %j", (id, expected) => {
    expect(parseGroup(buildSummary([id]))).toMatchObject([expected]);
  });

  test("has a title without markup or control characters", () => {
    const title = { title: { value: " <i>S. aureus</i> &amp;\u0000 age <65\n" } };
    expect(parseGroup(buildSummary([], { title }))[0].title).toBe("S. aureus & age <65");
  });
});

describe.runIf(existsSync(REPLY_DIRECTORY))("recorded replies", () => {
  const readReply = (name) => JSON.parse(readFileSync(`${REPLY_DIRECTORY}/${name}.json`, "utf8"));
  const readWorks = (name) => worksReplySchema.parse(readReply(name));

  test.each([
    ["works-empty", 0],
    ["works-with-pmids", 74],
    ["works-nulls-and-part-of", 111],
  ])("%s has %i works", (name, workCount) => {
    expect(readWorks(name)).toHaveLength(workCount);
  });

  test("a work with a PMID and no journal", () => {
    expect(readWorks("works-with-pmids")).toContainEqual({
      putCode: "28902900",
      type: "journal-article",
      title: expect.stringMatching(/^Ten Simple Rules/),
      journal: null,
      year: 2016,
      doi: "10.1371/journal.pcbi.1004947",
      pmid: "27415786",
    });
  });

  test("two copies of a work give the preferred one", () => {
    const works = readWorks("works-nulls-and-part-of");
    expect(works.filter(({ doi }) => doi === "10.1111/1365-2745.12293")).toMatchObject([
      { putCode: "13215478" },
    ]);
  });

  test("a person", () => {
    expect(personReplySchema.parse(readReply("person")).name).toBe("Peter Binfield");
  });

  test("a search result", () => {
    expect(searchReplySchema.parse(readReply("expanded-search"))).toEqual([
      {
        orcid: "0000-0002-1825-0097",
        name: "Vincent Auger",
        institutions: ["Fisheries and Oceans Canada", expect.any(String)],
      },
    ]);
  });

  test("a search without hits", () => {
    expect(searchReplySchema.parse(readReply("search-no-hits"))).toEqual([]);
  });

  test("contributors without a sequence, among error items and works without contributors", () => {
    const works = ["work-with-contributors", "work-no-contributors"].map((name) => ({
      work: readReply(name),
    }));
    const bulk = [...works, ...readReply("bulk-work-and-error").bulk];
    expect([...firstContributorsReplySchema.parse({ bulk })]).toEqual([
      ["77226586", { name: "Sebastian Kreutzer", orcid: "0000-0002-0734-2199" }],
    ]);
  });

  test("a 404", async () => {
    const response = Response.json(readReply("error-404"), { status: 404 });
    await expect(readResponse(response, personReplySchema)).rejects.toMatchObject({
      fault: "notFound",
    });
  });
});
