import type { PublicationTotals } from "@lamella/contract";
import type { ReactElement } from "react";

import { TopJournals } from "./TopJournals";
import { TotalsRow } from "./TotalsRow";
import { YearChart } from "./YearChart";

export function ResearchSummary({ totals }: { totals: PublicationTotals }): ReactElement {
  return (
    <>
      <TotalsRow totals={totals} />
      <YearChart countsByYear={totals.countsByYear} />
      <TopJournals journals={totals.topJournals} />
    </>
  );
}
