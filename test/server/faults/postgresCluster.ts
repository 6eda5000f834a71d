import { execFile } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";
import { rm } from "node:fs/promises";
import { delimiter, join } from "node:path";
import { promisify } from "node:util";

import { openDatabase } from "@lamella/server/db/database";
import { onTestFinished } from "vitest";

import { startTcpServer } from "./tcpServer";

const DEBIAN_DIRECTORY = "/usr/lib/postgresql";

function findBinaryDirectory() {
  const versions = existsSync(DEBIAN_DIRECTORY) ? readdirSync(DEBIAN_DIRECTORY) : [];
  return [
    ...process.env.PATH.split(delimiter),
    ...versions.reverse().map((version) => join(DEBIAN_DIRECTORY, version, "bin")),
  ].find((directory) => existsSync(join(directory, "initdb")));
}

/** Undefined where PostgreSQL's server programs are not installed. */
export const BINARY_DIRECTORY = findBinaryDirectory();

/** PostgreSQL refuses to run as root. */
async function runAsClusterOwner(...command) {
  const prefix = process.getuid() === 0 ? ["runuser", "-u", "postgres", "--"] : [];
  const [program, ...args] = [...prefix, ...command];
  const { stdout } = await promisify(execFile)(program, args, { cwd: "/" });
  return stdout.trim();
}

/** A private, empty cluster that is deleted when the test ends. */
export async function createCluster() {
  // Not under TMPDIR, which the cluster's owner may be unable to enter.
  const dataDirectory = await runAsClusterOwner("mktemp", "-d", "/tmp/lamella-cluster.XXXXXX");
  onTestFinished(() => rm(dataDirectory, { recursive: true }));
  const runProgram = (name, ...args) =>
    runAsClusterOwner(join(BINARY_DIRECTORY, name), `--pgdata=${dataDirectory}`, ...args);
  await runProgram(
    "initdb",
    "--username=lamella",
    "--auth=trust",
    "--encoding=UTF8",
    "--no-locale",
    "--no-sync",
  );

  const { port, close: releasePort } = await startTcpServer(() => {});
  await releasePort();
  const options = `--options=-h 127.0.0.1 -p ${port} -k '' -c fsync=off`;
  const start = () => runProgram("pg_ctl", `--log=${dataDirectory}/log`, options, "start");
  const stop = (mode) => runProgram("pg_ctl", `--mode=${mode}`, "stop");
  await start();

  const url = `postgres://lamella@127.0.0.1:${port}/postgres`;
  const pool = openDatabase(url).$client;
  onTestFinished(async () => {
    await pool.end();
    if (existsSync(join(dataDirectory, "postmaster.pid"))) await stop("immediate");
  });
  return { url, pool, start, stop };
}
