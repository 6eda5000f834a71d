import type { AbstractSection } from "@lamella/contract";

import { sectionRole } from "../text/sectionRoles";
import { splitSentences } from "../text/sentences";

export function summarize(paper: { title: string; sections: AbstractSection[] }): string {
  const closing =
    paper.sections.find((section) => sectionRole(section) === "conclusion") ?? paper.sections[0];
  return (
    splitSentences(closing?.text ?? "")
      .slice(-2)
      .join(" ") || "No abstract available."
  );
}
