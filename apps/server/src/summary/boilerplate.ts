import type { AbstractSection } from "@lamella/contract";

import { anyCue, rareCue } from "./cue";

const REGISTRATION = rareCue(
  ["CT", "CRD", "UMIN", "DRKS", "PROSPERO", "gov", "gistration"],
  /NCT ?\d{6}|CRD ?\d{6}|ISRCTN|ChiCTR|ACTRN|UMIN\d|DRKS\d|IRCT\d|CTRI\/|PROSPERO|rials\. ?gov|rial [Rr]egistration|egistration (?:number|No)/,
);
const LEVEL = rareCue(
  ["vidence", "VIDENCE", "Authors"],
  /evels? [Oo]f [Ee]vidence|OF EVIDENCE|vidence [Ll]evel|Instructions (?:for|to) Authors/,
);
const COPYRIGHT = rareCue(
  ["Copy", "reserved", "Publ", "TRUNC"],
  /Copyright|rights reserved|Published by|TRUNCATED/,
);
const REFERENCE = rareCue(["©", ":", ";"], /[©:;](?<=©|https?:|doi:|\d{4};(?= ?\d+[(:]))/);
const LEVEL_LINE =
  /^(?:[A-Z][a-z]+(?: [Ss]tudy)?[,;:]? )?(?:[Ll]evel [IV1-5]|[IV]{1,3}\b[.,;]|[1-5]\.[A-Z][A-Za-z -]{5,40}\.$)/;
const ABBREVIATION_LIST = /^[A-Z][\w-]{1,8} = [A-Za-z]{3}/;
const NOTICE = anyCue(LEVEL_LINE, ABBREVIATION_LIST, LEVEL, COPYRIGHT, REFERENCE, REGISTRATION);
const SHORTEST_SENTENCE = 22;

/** Some journals close the abstract with the paper's own citation, title and all. */
export function withoutOwnCitation(section: AbstractSection): AbstractSection {
  const start = section.text.indexOf("Cite this article");
  return start < 0 ? section : { ...section, text: section.text.slice(0, start) };
}

/** Level lines, registrations, citations, copyright notices and fragments too short to inform. */
export function isBoilerplate(sentence: string): boolean {
  return sentence.length < SHORTEST_SENTENCE || NOTICE.test(sentence);
}
