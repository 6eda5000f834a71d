import type { PaperDetail } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { SectionLabel } from "@/components/shared";
import { useSubspecialties } from "@/features/account/useSubspecialties";
import { formatIssue } from "@/features/papers/citation";
import { themedStyles } from "@/theme";
import { formatDate } from "@/utils/dates";
import { formatImpactFactor } from "@/utils/numbers";

export function PaperFacts({ paper }: { paper: PaperDetail }): ReactElement {
  const { t } = useTranslation("paper");
  const subspecialties = useSubspecialties().data?.filter(({ id }) =>
    paper.subspecialtyIds.includes(id),
  );
  return (
    <View>
      <SectionLabel label={t("facts.title")} />
      <Fact term={t("facts.journal")} value={paper.journal.name} />
      <Fact term={t("facts.impactFactor")} value={formatImpactFactor(paper.journal.impactFactor)} />
      <Fact term={t("facts.published")} value={formatDate(paper.pubDate, paper.pubDatePrecision)} />
      <Fact term={t("facts.issue")} value={formatIssue(paper)} />
      <Fact
        term={t("facts.subspecialties")}
        value={subspecialties?.map(({ name }) => name).join(", ")}
      />
      <Fact term={t("facts.doi")} value={paper.doi} />
      <Fact term={t("facts.pmid")} value={paper.pmid} />
      <Fact term={t("facts.pmcId")} value={paper.pmcId} />
    </View>
  );
}

function Fact({ term, value }: { term: string; value?: string | null }): ReactElement | null {
  const styles = useStyles();
  if (!value) return null;
  return (
    <View style={styles.fact}>
      <Text variant="small" tone="quiet" style={styles.term}>
        {term}
      </Text>
      <Text selectable variant="small" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  fact: {
    flexDirection: "row",
    gap: space.sm,
    paddingVertical: space.md,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
  term: { minWidth: size.term },
  value: { flex: 1 },
}));
