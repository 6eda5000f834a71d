import { inField } from "./notation";

/** A part of the body is orthopedic once one of these follows it; alone it may be physiology. */
export const AILMENT = [
  "pain|injur*|surg*|trauma|disorder*|patholog*|deformit*|contractur*|instabilit*|disloc*",
  "fractur*|sprain*|osteoarthr*|arthritis|OA|replacement*|prosthes*|implant*|reconstruction*",
].join("|");

/** Narrows a search for an everyday word, such as "hand" or "foot". */
export const ORTHOPEDIC_CONTEXT = inField(
  "tiab",
  `orthoped*; orthopaed*; fractur*; tendon*; ligament*; osteoarthr*; arthroplast*; arthroscop*
  arthrodes*; osteotom*; dislocat*; deformit*; musculoskeletal; cadaver*`,
);
