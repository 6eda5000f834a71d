import type { EvidenceLevel, EvidenceSource, Paper, PaperDetail } from "@lamella/contract";

export const NUMERALS: Record<EvidenceLevel, string> = {
  1: "I",
  2: "II",
  3: "III",
  4: "IV",
  5: "V",
};

export interface EvidenceOrigin {
  subject: "level" | "design";
  source: EvidenceSource;
  basis: string[];
}

type Assessed = Pick<Paper, "levelSource"> &
  Partial<Pick<PaperDetail, "levelBasis" | "designSource" | "designBasis">>;

/** Where a paper's chips come from: one entry when level and design share a source. */
export function originsOf({
  levelSource,
  levelBasis = [],
  designSource,
  designBasis = [],
}: Assessed): EvidenceOrigin[] {
  if (levelSource && levelSource === designSource) {
    const words = [...new Set([...designBasis, ...levelBasis])];
    const basis = words.filter(
      (part) => !words.some((whole) => whole !== part && whole.includes(part)),
    );
    return [{ subject: "level", source: levelSource, basis }];
  }
  const origins: EvidenceOrigin[] = [];
  if (levelSource) origins.push({ subject: "level", source: levelSource, basis: levelBasis });
  if (designSource) origins.push({ subject: "design", source: designSource, basis: designBasis });
  return origins;
}
