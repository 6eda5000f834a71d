import { execFile } from "node:child_process";

/** Runs one of the project's npm scripts as an operator does. */
export function runScript(name, args, env) {
  return new Promise((resolve) => {
    const options = { env: { ...process.env, ...env } };
    execFile("npm", ["run", "-s", name, "--", ...args], options, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}
