const REGISTRY_ID = String.raw`NCT ?\d{6}|CRD ?\d{6}|ISRCTN|ChiCTR|ACTRN|UMIN\d|DRKS\d|IRCT\d|CTRI/|PROSPERO|[Cc]linical[Tt]rials\.gov`;

const NOTICE = new RegExp(
  String.raw`${REGISTRY_ID}|©|Copyright|rights reserved|Published by|https?:|www\.|doi:|` +
    String.raw`evels? [Oo]f [Ee]vidence|OF EVIDENCE|vidence [Ll]evel|Instructions (?:for|to) Authors|` +
    String.raw`rial [Rr]egistration|egistration (?:number|No)|TRUNCATED|\d{4}; ?\d+[(:]|Key ?words`,
);
const LEVEL_LINE = /^(?:[A-Z][a-z]+(?: [Ss]tudy)?[,;:]? )?(?:[Ll]evel [IV1-5]|[IV]{1,3}\b[.,;])/;
const SHORTEST_SENTENCE = 22;

/** Level lines, registrations, citations, copyright notices and fragments too short to inform. */
export function isBoilerplate(sentence: string): boolean {
  return sentence.length < SHORTEST_SENTENCE || LEVEL_LINE.test(sentence) || NOTICE.test(sentence);
}
