/** PubMed is down, slow, or sending something unreadable. The same call may work later. */
export class PubmedUnavailableError extends Error {}

/** The query itself is at fault. The message is fit to show to its writer. */
export class PubmedQueryError extends Error {}

/** The document as a whole is not PubMed XML, or stops before its end. */
export class PubmedDocumentError extends Error {}
