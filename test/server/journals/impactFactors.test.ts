import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { readImpactTable } from "@lamella/server/journals/impactTable";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";

import { runScript } from "../../support/runScript";
import { startTestServer } from "../../support/testServer";

const read = (text) =>
  readImpactTable(text).map(({ issns, impactFactor }) => [...issns, impactFactor]);

test("an export with a title, other measures, trailing commas and a footer is read", () => {
  const text = `\ufeff"Filtered by: Orthopedics, year 2030"\r\n\r
Journal name,ISSN,eISSN,2029 JIF,2030 JIF,JIF Quartile,5 Year JIF\r
"One, The","1111-111x","N/A","1.0","2.5","Q1","9.9",\r
"Two","N/A","2222-2222","1.0","<0.1","Q4","9.9",\r
"Three","3333-3333","4444-4444","1.0","N/A","N/A","N/A",\r
\r\nCopyright 2030, by its owner\r\n`;
  expect(read(text)).toEqual([
    ["1111-111X", 2.5],
    ["2222-2222", 0],
    ["3333-3333", "4444-4444", null],
  ]);
});

test("any separator, decimal mark and ISSN spelling gives the same values", () => {
  const spellings = fc.constantFrom("0012-3456", "00123456", "123456", " 0012–3456 ");
  const property = fc.property(
    fc.constantFrom(",", ";", "\t", "|"),
    fc.constantFrom(".", ","),
    spellings,
    fc.nat(300_000),
    (separator, mark, issn, thousandths) => {
      const value = String(thousandths / 1000).replace(".", mark);
      const rows = [["Our table"], ["issn", "Impact_Factor"], [issn, `"${value}"`]];
      expect(read(rows.map((row) => row.join(separator)).join("\n"))).toEqual([
        ["0012-3456", thousandths / 1000],
      ]);
    },
  );
  fc.assert(property, { seed: 11 });
});

test.each([
  ["Journal,Score\nOne,2", "No row names both"],
  ["ISSN,JIF\n1111-1111,high", 'Row 2: "high"'],
  ["ISSN,JIF\n1111-1111,4,6", "Row 2 has more cells"],
  ["ISSN,Name,JIF\n1111-1111,One", "Row 2 ends before"],
  ['ISSN,JIF\n"1111-1111,4.6\n2222-2222,1', "Row 2 has a stray"],
  ["ISSN,JIF,Impact Factor\n1111-1111,1,2", "Remove one"],
])("%j is refused by its cause", (text, cause) => {
  expect(() => readImpactTable(text)).toThrow(cause);
});

test("the command matches by either ISSN, and a refused file changes nothing", async () => {
  const { database, sql } = await startTestServer();
  const folder = await mkdtemp(join(tmpdir(), "lamella-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const importText = async (text) => {
    await writeFile(join(folder, "table.csv"), text);
    return runScript("import:impact-factors", [join(folder, "table.csv")], {
      DATABASE_URL: database.url,
    });
  };

  const { stdout } = await importText("ISSN;JIF\n1745-3682;2,5\n0001-6462;0,5\n9999-9999;1");
  expect(stdout).toMatch(/Journals matched: 2[^]+match no journal: 1\s+9999-9999/);
  const refused = await importText("ISSN;JIF\n0001-6462;7\n1745-3674;3\n1745-3682;4");
  expect(refused).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("Rows 3 and 4") });
  const stored = await sql(
    "select impact_factor::float8 from journals where impact_factor >= 0 order by 1",
  );
  expect(stored).toEqual([{ impact_factor: 0.5 }, { impact_factor: 2.5 }]);
});
