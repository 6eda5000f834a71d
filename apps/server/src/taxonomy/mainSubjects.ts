import type { Subject } from "./signals";

/** Shares are of the weight of the leading region, or of the leading discipline. */
interface Bar {
  shareInTitle: number;
  share: number;
  weight: number;
  /** The weight needed when the title names another subject of the same kind. */
  weightBesideTitle: number;
}

/** Nearly every paper has a region and few have two, so the best guess wins and rivals lose. */
const REGION_BAR: Bar = { shareInTitle: 0.6, share: 0.6, weight: 1, weightBesideTitle: 3 };
/** Disciplines combine freely, and a paper may have none. */
const DISCIPLINE_BAR: Bar = { shareInTitle: 0, share: 0.3, weight: 1.5, weightBesideTitle: 3 };

/** The subjects that a paper is mainly about, leaving out those it names in passing. */
export function mainSubjects(subjects: Subject[]): Subject[] {
  return subjects.filter((subject) => {
    const { isRegion } = subject.subspecialty;
    const bar = isRegion ? REGION_BAR : DISCIPLINE_BAR;
    const peers = subjects.filter(({ subspecialty }) => subspecialty.isRegion === isRegion);
    const share = subject.weight / Math.max(...peers.map(({ weight }) => weight));
    if (subject.inTitle) return share >= bar.shareInTitle;
    const needed = peers.some(({ inTitle }) => inTitle) ? bar.weightBesideTitle : bar.weight;
    return subject.weight >= needed && share >= bar.share;
  });
}
