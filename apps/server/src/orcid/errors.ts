import type { OrcidFault } from "@lamella/contract";

export class OrcidError extends Error {
  constructor(
    readonly fault: OrcidFault,
    message: string,
  ) {
    super(message);
  }
}

/** User-facing text for each fault. */
export const ORCID_FAULT_MESSAGES: Record<OrcidFault, string> = {
  unavailable: "ORCID isn't answering. Try again later.",
  notFound: "ORCID has no record with that iD. Check it at orcid.org.",
  locked: "ORCID has locked that record, so it can't be read.",
  deactivated: "That ORCID record has been deactivated.",
  unclaimed: "That ORCID record hasn't been claimed by its owner yet.",
};
