import type { OrcidFault } from "@lamella/contract";

export class OrcidError extends Error {
  constructor(
    readonly fault: OrcidFault,
    message: string,
  ) {
    super(message);
  }
}
