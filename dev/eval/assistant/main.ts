import { writeFile } from "node:fs/promises";
import { resolve } from "node:path";
import { parseArgs } from "node:util";

import { explainError } from "@lamella/server/log";

import { collectAnswers } from "./collectAnswers";
import { readCorpusRecords, type RecordsByPmid } from "./corpusRecords";
import { formatAnswer, formatMetric } from "./formatReport";
import { HELD_OUT_QUESTIONS, type LabelledQuestion, TUNING_QUESTIONS } from "./questions";
import { scoreAnswers } from "./scoreAnswers";

const USAGE = `Usage: npm run eval:assistant -- CORPUS_DIRECTORY [--held-out] [--answers FILE]
Asks the model-labelled questions of the papers in CORPUS_DIRECTORY/records, and scores the answers.
  --held-out      Ask the held-out questions instead of the tuning questions. Do not tune on them.
  --answers FILE  Write the full answers as Markdown. They quote abstracts, so do not commit FILE.`;

function assertLabelledPapersExist(records: RecordsByPmid, questions: LabelledQuestion[]): void {
  const labelledPmids = new Set(questions.flatMap(({ relevantPmids }) => relevantPmids));
  const missingPmids = [...labelledPmids].filter((pmid) => !records.has(pmid));
  if (missingPmids.length > 0) {
    throw new Error(
      `CORPUS_DIRECTORY lacks ${missingPmids.length} labelled PMIDs, such as ${missingPmids[0]}.`,
    );
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      "held-out": { type: "boolean" },
      "answers": { type: "string" },
      "help": { type: "boolean", short: "h" },
    },
  });
  if (values.help) return console.log(USAGE);
  const [corpusDirectory] = positionals;
  if (!corpusDirectory || positionals.length > 1) throw new Error(USAGE);
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const callerDirectory = process.env.INIT_CWD ?? "";

  const questions = values["held-out"] ? HELD_OUT_QUESTIONS : TUNING_QUESTIONS;
  const records = await readCorpusRecords(resolve(callerDirectory, corpusDirectory));
  assertLabelledPapersExist(records, questions);
  const results = await collectAnswers([...records.values()], questions);

  console.log(`Records: ${records.size}. Model-labelled questions: ${results.length}.\n`);
  console.log(scoreAnswers(results, records).map(formatMetric).join("\n"));
  if (values.answers) {
    const sections = results.map((result) => formatAnswer(result, records));
    await writeFile(resolve(callerDirectory, values.answers), `${sections.join("\n\n")}\n`);
  }
}

main().catch((error: unknown) => {
  console.error(explainError(error));
  process.exitCode = 1;
});
