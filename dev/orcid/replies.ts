import type { StandInResearcher, StandInWork } from "./researcher";

export const ERRORS = {
  merged: { status: 301, code: 9007 },
  badPutCode: { status: 400, code: 9034 },
  tooManyPutCodes: { status: 400, code: 9042 },
  notFound: { status: 404, code: 9016 },
  locked: { status: 409, code: 9018 },
  unclaimed: { status: 409, code: 9036 },
  deactivated: { status: 409, code: 9044 },
  badSearch: { status: 500, code: 9008 },
};
export type ErrorName = keyof typeof ERRORS;

function wrapValue(value: string | number | null | undefined): object | null {
  return value ? { value: String(value) } : null;
}

export function buildErrorReply(name: ErrorName): object {
  const { status, code } = ERRORS[name];
  return { "response-code": status, "developer-message": name, "error-code": code };
}

export function buildPersonReply({ foreName, lastName, email }: StandInResearcher): object {
  const name = {
    "given-names": wrapValue(foreName),
    "family-name": wrapValue(lastName),
    "credit-name": null,
  };
  return {
    "name": foreName || lastName ? name : null,
    "other-names": { "other-name": [] },
    "emails": { email: email ? [{ email }] : [] },
  };
}

function buildSummary(work: StandInWork, putCode: number): object {
  const ids = (["doi", "pmid"] as const)
    .filter((type) => work[type])
    .map((type) => ({
      "external-id-type": type,
      "external-id-value": String(work[type]),
      "external-id-normalized": wrapValue(String(work[type]).toLowerCase()),
      "external-id-relationship": "self",
    }));
  return {
    "put-code": putCode,
    "type": work.type ?? "journal-article",
    "title": { title: wrapValue(work.title) },
    "journal-title": wrapValue(work.journal),
    "publication-date": work.year ? { year: wrapValue(work.year), month: null, day: null } : null,
    "external-ids": ids.length > 0 ? { "external-id": ids } : null,
  };
}

export function buildWorksReply({ works = [] }: StandInResearcher): object {
  return {
    group: works.map((work, index) => ({ "work-summary": [buildSummary(work, index + 1)] })),
  };
}

/** As in ORCID's reply, an unknown put-code is an error item after the works. */
export function buildBulkReply({ works = [] }: StandInResearcher, putCodes: number[]): object {
  const found = putCodes.flatMap((putCode) => {
    const work = works[putCode - 1];
    if (!work) return [];
    const contributor = (work.contributors ?? []).map(({ name, orcid }) => ({
      "credit-name": wrapValue(name),
      "contributor-orcid": orcid ? { path: orcid } : null,
      "contributor-attributes": { "contributor-sequence": null, "contributor-role": "author" },
    }));
    return { work: { ...buildSummary(work, putCode), contributors: { contributor } } };
  });
  const errors = putCodes.slice(found.length).map(() => ({ error: buildErrorReply("badPutCode") }));
  return { bulk: [...found, ...errors] };
}

export function buildSearchReply(matches: StandInResearcher[], rowCount: number): object {
  const results = matches.slice(0, rowCount).map((researcher) => ({
    "orcid-id": researcher.orcid,
    "given-names": researcher.foreName ?? null,
    "family-names": researcher.lastName ?? null,
    "credit-name": null,
    "other-name": [],
    "email": researcher.email ? [researcher.email] : [],
    "institution-name": researcher.institutions ?? [],
  }));
  return { "expanded-result": results.length > 0 ? results : null, "num-found": matches.length };
}
