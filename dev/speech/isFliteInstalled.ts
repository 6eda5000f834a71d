import { spawnSync } from "node:child_process";

export function isFliteInstalled(): boolean {
  return spawnSync("flite", ["-lv"]).status === 0;
}
