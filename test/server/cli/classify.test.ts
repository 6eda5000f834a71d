import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";

import { afterAll, expect, test } from "vitest";

import { articleXml, setXml } from "../pubmed/xmlFixtures";

const trial = articleXml({
  pmid: "99100003",
  title: "Bracing after total knee arthroplasty: a randomized controlled trial.",
  article: `<Abstract><AbstractText Label="METHODS">We randomized 120 patients to a brace or none.</AbstractText>
    <AbstractText Label="CONCLUSION">A brace did not improve knee flexion at one year.</AbstractText></Abstract>
    <AuthorList><Author><LastName>Lind</LastName><ForeName>Karin</ForeName></Author></AuthorList>`,
});
const FILES = {
  "trial.xml": setXml(trial, "<DeleteCitation><PMID>7</PMID></DeleteCitation>"),
  "bare one.xml.gz": gzipSync(setXml(articleXml())),
  "empty.xml": "",
  "notes.txt": "Papers to read",
  "cut.xml": setXml(trial, articleXml()).slice(0, -60),
  "cut.xml.gz": gzipSync(setXml(trial)).subarray(0, 60),
  "plain.xml.gz": setXml(trial),
  "mixed.xml": setXml(articleXml({ pmid: "99100002", title: "<i>" }), articleXml()),
  "long.xml": setXml(trial.repeat(3_000)),
};
const folder = mkdtempSync(join(tmpdir(), "lamella-classify-"));
for (const [name, content] of Object.entries(FILES)) writeFileSync(join(folder, name), content);
afterAll(() => rmSync(folder, { recursive: true }));

async function classify(paths, { stopReading = false } = {}) {
  const command = ["--prefix", process.cwd(), "run", "-s", "classify", "--", ...paths];
  const child = spawn("npm", command, { cwd: folder });
  const output = { stdout: "", stderr: "" };
  for (const name of ["stdout", "stderr"]) {
    child[name].setEncoding("utf8").on("data", (text) => (output[name] += text));
  }
  if (stopReading) child.stdout.once("data", () => child.stdout.destroy());
  const [status] = await once(child, "close");
  return { status, ...output };
}

const linesOf = (text) => text.trimEnd().split("\n");

test("prints one JSON line a record, in the order given", async () => {
  const { status, stdout, stderr } = await classify(["trial.xml", "bare one.xml.gz"]);
  expect({ status, stderr }).toEqual({ status: 0, stderr: "" });
  const papers = linesOf(stdout).map((line) => JSON.parse(line));
  expect(Object.keys(papers[0]).join(" ")).toBe(
    "pmid title abstract doi pubDate authors orthopedic subspecialtyIds design evidenceLevel sampleSize summary retracted",
  );
  expect(papers[0].authors).toEqual([{ name: "Karin Lind", orcid: null }]);
  expect(papers).toMatchObject([
    {
      pmid: "99100003",
      abstract: expect.stringMatching(/^METHODS: We .*\nCONCLUSION: A .* year\.$/),
      pubDate: "2026-03-01",
      orthopedic: true,
      subspecialtyIds: expect.arrayContaining(["knee"]),
      design: "RCT",
      retracted: false,
    },
    { pmid: "99100001", abstract: null, doi: null, sampleSize: null },
  ]);
});

test("names each bad file and record, and still prints the rest", async () => {
  const faults = {
    "absent.xml": "There is no such file.",
    ".": "It is a folder.",
    "empty.xml": "It is empty.",
    "notes.txt": "It is not PubMed XML",
    "cut.xml": "It is cut short",
    "cut.xml.gz": "It is cut short",
    "plain.xml.gz": "It is not a gzip file",
    "absent.xml.gz": "There is no such file.",
    "mixed.xml": "Skipped record 99100002",
  };
  const { status, stdout, stderr } = await classify(Object.keys(faults));
  expect(linesOf(stderr)).toEqual(
    Object.entries(faults).map(([path, fault]) => expect.stringContaining(`${path}: ${fault}`)),
  );
  expect(linesOf(stdout).map((line) => JSON.parse(line).pmid)).toEqual(["99100003", "99100001"]);
  expect(status).toBe(1);
});

test("shows how to use it when no file is named", async () => {
  expect(await classify([])).toEqual({
    status: 2,
    stdout: "",
    stderr: expect.stringMatching(/^Usage:/),
  });
});

test("ends quietly when its reader stops", async () => {
  expect(await classify(["long.xml"], { stopReading: true })).toMatchObject({
    status: 0,
    stderr: "",
  });
});

test("keeps lines and complaints in order when threads share a large input", async () => {
  const pmids = Array.from({ length: 4_000 }, (_, index) => String(99_200_001 + index));
  const isBroken = (pmid) => pmid.endsWith("000");
  const title = `Genu valgum ≥ 10° in Malmö${", seen again".repeat(60)}.`;
  const articles = pmids.map((pmid) => articleXml({ pmid, title: isBroken(pmid) ? "<i>" : title }));
  writeFileSync(join(folder, "week.xml"), setXml(articles.join("")));

  const { status, stdout, stderr } = await classify(["week.xml", "empty.xml"]);
  const lines = linesOf(stdout).map((line) => JSON.parse(line));
  expect(lines.map((line) => line.pmid)).toEqual(pmids.filter((pmid) => !isBroken(pmid)));
  expect(new Set(lines.map((line) => line.title))).toEqual(new Set([title]));
  expect(linesOf(stderr)).toEqual([
    ...pmids.filter(isBroken).map((pmid) => expect.stringContaining(`Skipped record ${pmid}:`)),
    "empty.xml: It is empty.",
  ]);
  expect(status).toBe(1);
});
