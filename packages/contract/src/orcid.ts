const ORCID_LINK = /^(?:https?:\/\/)?(?:www\.)?orcid\.org\/(?:my-orcid\?orcid=)?/i;
const ORCID_LABEL = /^orcid(?:\s*id)?\s*:?/i;

/** Reads an iD as people paste it. Null where it has the wrong shape; the checksum is not tested. */
export function normalizeOrcid(text: string): string | null {
  const characters = text
    .trim()
    .replace(ORCID_LINK, "")
    .replace(ORCID_LABEL, "")
    .trim()
    .replace(ORCID_LINK, "")
    .replace(/[/?#&].*$/, "")
    .replace(/[\s\u2010-\u2015\u2212-]/g, "")
    .toUpperCase();
  if (!/^\d{15}[\dX]$/.test(characters)) return null;
  return characters.replace(/(.{4})(?=.)/g, "$1-");
}

/** ISO 7064 MOD 11-2 over an iD's first 15 digits. */
export function orcidCheckCharacter(orcid: string): string {
  const digits = [...orcid.replaceAll("-", "").slice(0, 15)];
  const sum = digits.reduce((total, digit) => (total + Number(digit)) * 2, 0);
  const check = (12 - (sum % 11)) % 11;
  return check === 10 ? "X" : String(check);
}

export function hasValidOrcidChecksum(orcid: string): boolean {
  return orcid.endsWith(orcidCheckCharacter(orcid));
}
