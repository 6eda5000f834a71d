import { execFile } from "node:child_process";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";

import { expect, onTestFinished, test, vi } from "vitest";

import { articleXml } from "../../support/articles";

vi.setConfig({ testTimeout: 120_000 });

const SOURCE_HEAD = "pmid,stated_level,nlm_rct,journal_scope\n";
const METHODS = "In this randomized controlled trial, 80 patients were assigned a brace or none.";
const TRIAL = { pmid: 1, abstract: { METHODS } };
const OTHERS = [
  { pmid: 2, title: "Inhaler technique in asthma", abstract: { AIM: "To watch inhaler use." } },
  { pmid: 5, title: "How residents choose a mentor", abstract: { AIM: "To ask residents." } },
];

const setOf = (papers) => `<PubmedArticleSet>${papers.map(articleXml).join("")}</PubmedArticleSet>`;

async function writeCorpus(changes = {}) {
  const folder = await mkdtemp(join(tmpdir(), "lamella-eval-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  await mkdir(join(folder, "records"));
  const stated = { ...TRIAL, abstract: { METHODS, "LEVEL OF EVIDENCE": "Level II." } };
  const files = {
    "records/all.xml": setOf([stated, ...OTHERS]),
    "blind.xml.gz": gzipSync(setOf([TRIAL, ...OTHERS])),
    "labels.csv": `${SOURCE_HEAD}1,2,1,core\n`,
    "model-labels.csv":
      "pmid,orthopedic,subspecialties,design,n\n1,1,knee|arthroplasty,RCT,80\n2,0,,,\n5,1,general,?,\n",
    ...changes,
  };
  for (const [name, content] of Object.entries(files)) await writeFile(join(folder, name), content);
  return folder;
}

const evaluate = (...args) =>
  new Promise((resolve) => {
    execFile("npm", ["run", "-s", "eval", "--", ...args], (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout: stdout.replace(/ +/g, " "), stderr }),
    );
  });

test("it prints each figure for the held-aside part and for all, and marks misses", async () => {
  const { code, stdout } = await evaluate(await writeCorpus());
  expect(code).toBe(0);
  for (const line of [
    "Records: 3. Held aside: 2.",
    "| Stated level read | 0.99 | 1.000 (1/1) | 1.000 (1/1) |",
    "| Blind Level I, precision | 0.80 | 0.000 (0/1) missed | 0.000 (0/1) missed |",
    "| Blind RCT, F1 | 0.95 | 1.000 (n = 1) |",
    "| Blind design, given | 0.92 | 1.000 (1/1) | 1.000 (1/1) |",
    "| Others refused | 0.93 | 1.000 (1/1) |",
    "| Subspecialty recall | 0.93 | 1.000 (2/2) | 0.666 (2/3) missed |",
    "| Whole path, reached the database | 0.97 | 1.000 (1/1) | 0.500 (1/2) missed |",
    "The floors come from other records",
  ]) {
    expect(stdout).toContain(line);
  }
});

test("it measures a folder whose records are all held aside", async () => {
  const { code, stdout } = await evaluate(await writeCorpus({ "records/all.xml": setOf([TRIAL]) }));
  expect(code).toBe(0);
  expect(stdout).toContain("| Sample size, right | 0.95 | 1.000 (1/1) | 1.000 (1/1) |");
  expect(stdout).toContain("| Others refused | 0.93 | too few cases | too few cases |");
});

test("it fails when a figure drops below its recorded floor", async () => {
  const folder = await writeCorpus();
  const args = [folder, "--floors", join(folder, "floors.json")];
  await evaluate(...args, "--record");
  expect((await evaluate(...args)).stdout).toContain("No figure is below its floor.");

  await writeFile(join(folder, "labels.csv"), `${SOURCE_HEAD}1,1,1,core\n`);
  const { code, stderr } = await evaluate(...args);
  expect(code).toBe(1);
  expect(stderr).toContain("Stated level read dropped from 1 to 0.");
});

test.each([
  ["There is no folder", "absent", {}],
  ["lacks records, blind.xml.gz, labels.csv, model-labels.csv", "records", {}],
  ['has no column "stated_level"', "", { "labels.csv": "pmid,level\n1,2\n" }],
  ['has no valid "stated_level" in row 2', "", { "labels.csv": `${SOURCE_HEAD}1,9,,\n` }],
  ["Cannot read", "", { "blind.xml.gz": "plain words" }],
])("it refuses a wrong folder: %s", async (message, part, changes) => {
  const { code, stderr } = await evaluate(join(await writeCorpus(changes), part));
  expect(code).toBe(1);
  expect(stderr).toContain(message);
});
