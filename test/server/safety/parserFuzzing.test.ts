import {
  emailSchema,
  normalizeOrcid,
  orcidSchema,
  signInCodeSchema,
  tidyLine,
  topicQuerySchema,
} from "@lamella/contract";
import { readCursor, writeCursor } from "@lamella/server/feed/cursor";
import { Refusal } from "@lamella/server/http/refusal";
import { parseResearcherQuery } from "@lamella/server/network/parseResearcherQuery";
import { buildSearchQuery } from "@lamella/server/orcid/buildSearchQuery";
import { firstContributorsReplySchema } from "@lamella/server/orcid/contributorsReply";
import { personReplySchema, searchReplySchema } from "@lamella/server/orcid/personReplies";
import { worksReplySchema } from "@lamella/server/orcid/worksReply";
import { CallFailure } from "@lamella/server/outside/callFailure";
import { readSearchReply } from "@lamella/server/pubmed/searchReply";
import fc from "fast-check";
import { expect, test } from "vitest";

import { parseAnswer } from "@/features/assistant/parseAnswer";

import {
  buildBulkReply,
  buildPersonReply,
  buildSearchReply,
  buildWorksReply,
} from "../../../dev/orcid/replies";
import { ANA } from "../profile/profileServer";
import { listFieldPaths, replaceField } from "./fieldPaths";

const FRAGMENTS = [
  ...["\0", "\ud83e", "\u200b", "🦴", " ", "\n\n", '"', "\\", "<", ">", "%", "_", "é", "ß", "１"],
  ...["Dr.", "Ana", "ana@hospital.org", "mailto:", "123", "[1]", "[2]", "&amp;"],
  ...[ANA.orcid, "https://orcid.org/", "https://pubmed.gov/?term="],
];
/** NUL or a lone surrogate as `JSON.stringify` escapes it. PostgreSQL rejects both. */
const UNSTORABLE_ESCAPE = /\\u(0000|d[89a-f])/;

const textArbitrary = fc.string({
  unit: fc.oneof(
    { arbitrary: fc.constantFrom(...FRAGMENTS), weight: 9 },
    { arbitrary: fc.string({ unit: "binary", maxLength: 3 }), weight: 1 },
  ),
  maxLength: 5,
});

/** Generates copies of `value` with one field replaced. */
function buildMutationArbitrary(value) {
  return fc
    .tuple(
      fc.constantFrom(...listFieldPaths(value)),
      fc.oneof(textArbitrary, fc.integer(), fc.jsonValue()),
    )
    .map(([path, replacement]) => replaceField(value, path, replacement));
}

function assertProperty(arbitrary, assertion) {
  fc.assert(fc.property(arbitrary, assertion), { seed: 8, numRuns: 500 });
}

/** Returns undefined if `parse` throws an `errorClass`, and rethrows any other error. */
function tryParse(parse, errorClass) {
  try {
    return parse();
  } catch (error) {
    if (!(error instanceof errorClass)) throw error;
  }
}

test("tidyLine returns one trimmed line without control characters", () => {
  assertProperty(textArbitrary, (text) => {
    expect(tidyLine(text)).not.toMatch(/[\p{Cc}\p{Cs}]|^ | $| {2}/u);
  });
});

test.each(Object.entries({ emailSchema, signInCodeSchema, orcidSchema, topicQuerySchema }))(
  "%s accepts its own output, which the app sends to the server",
  (_name, schema) => {
    assertProperty(textArbitrary, (text) => {
      const { success, data } = schema.safeParse(text);
      if (success) expect(schema.parse(data)).toBe(data);
    });
  },
);

test("normalizeOrcid returns null or the canonical form", () => {
  assertProperty(textArbitrary, (text) => {
    expect(String(normalizeOrcid(text))).toMatch(/^(null|(\d{4}-){3}\d{3}[\dX])$/);
  });
});

test("a researcher search is refused, or reaches Solr only as quoted terms", () => {
  assertProperty(textArbitrary, (text) => {
    const query = tryParse(() => buildSearchQuery(parseResearcherQuery(text)), Refusal);
    if (query) expect(query).toMatch(/^[a-z-]+:\(?"[^"\\]+"( AND "[^"\\]+")*\)?$/);
  });
});

test("a damaged feed cursor is refused, or survives a round trip", () => {
  assertProperty(buildMutationArbitrary(["2031-03-10", 500, "2031-03-11", "1"]), (parts) => {
    const text = parts.map((part) => JSON.stringify(part).replaceAll('"', "")).join("_");
    const cursor = tryParse(() => readCursor(text), Refusal);
    if (cursor) expect(readCursor(writeCursor(cursor))).toEqual(cursor);
  });
});

test("a damaged PubMed search reply is a failed call, or lists only numeric ids", () => {
  const reply = { esearchresult: { count: "2", idlist: ["1", "2"], querytranslation: "knee" } };
  assertProperty(buildMutationArbitrary(reply), (damagedReply) => {
    const result = tryParse(() => readSearchReply(JSON.stringify(damagedReply), 10), CallFailure);
    if (result) expect(result.pmids.join()).toMatch(/^\d+(,\d+)+$/);
  });
});

const RESEARCHER = {
  ...ANA,
  institutions: ["Hospital del Norte"],
  works: [{ title: "Knee", journal: "Knee", year: 2030, pmid: 1, contributors: [{ name: "Ana" }] }],
};

test.each([
  ["person", personReplySchema, buildPersonReply(RESEARCHER)],
  ["works", worksReplySchema, buildWorksReply(RESEARCHER)],
  [
    "contributors",
    firstContributorsReplySchema.transform((map) => [...map]),
    buildBulkReply(RESEARCHER, [1]),
  ],
  // A result's iD is validated when a user follows it.
  [
    "search",
    searchReplySchema.transform((results) => results.map(({ orcid, ...fields }) => fields)),
    buildSearchReply([RESEARCHER], 1),
  ],
])(
  "a damaged ORCID %s reply yields only text that PostgreSQL can store",
  (_name, schema, reply) => {
    assertProperty(buildMutationArbitrary(reply), (damagedReply) => {
      expect(JSON.stringify(schema.safeParse(damagedReply).data ?? null)).not.toMatch(
        UNSTORABLE_ESCAPE,
      );
    });
  },
);

test("parseAnswer drops nothing but whitespace", () => {
  const source = { number: 1 };
  assertProperty(textArbitrary, (text) => {
    const segments = parseAnswer({ text, sources: [source] }).flat();
    const restoredText = segments.map((segment) => (segment === source ? "[1]" : segment)).join("");
    expect(restoredText.replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
  });
});
