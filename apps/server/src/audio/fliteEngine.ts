import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { encodeMp3 } from "./encodeMp3";
import { parseWav } from "./parseWav";
import type { SpeechEngine } from "./speechEngine";

const VOICE = "slt";
/** Excludes the period of an initial, as in "S. aureus". */
const SENTENCE_END = /(?<! [A-Z])\. |\. (?=[A-Z\d])/g;

const execFileAsync = promisify(execFile);

/** flite ignores a period after a capital or before a digit, but always pauses at a blank line. */
function separateSentences(script: string): string {
  return script.replace(SENTENCE_END, ".\n\n");
}

/** Uses temporary files, because flite seeks in its output and so cannot write to a pipe. */
async function synthesizeSpeech(script: string, signal: AbortSignal): Promise<Buffer> {
  const directory = await mkdtemp(join(tmpdir(), "lamella-speech-"));
  const scriptPath = join(directory, "script.txt");
  const wavPath = join(directory, "speech.wav");
  try {
    await writeFile(scriptPath, separateSentences(script));
    await execFileAsync("flite", ["-voice", VOICE, "-f", scriptPath, "-o", wavPath], { signal });
    return await encodeMp3(parseWav(await readFile(wavPath)), signal);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

export const fliteEngine: SpeechEngine = { id: `flite:${VOICE}`, synthesizeSpeech };
