import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeError } from "@/api/describeError";
import { Button, Text } from "@/components/primitives";
import { InlineError } from "@/components/shared";
import { useResearcherSearch } from "@/features/network/researcherQueries";
import { themedStyles } from "@/theme";

import { ResearcherRow } from "./ResearcherRow";

const COLLAPSED_COUNT = 3;

/** The ORCID records whose name matches `name`. */
export function OrcidCandidates({ name }: { name: string }): ReactElement {
  const { t } = useTranslation("network");
  const styles = useStyles();
  const [isExpanded, setExpanded] = useState(false);
  const { data: candidates = [], error, isPending, refetch } = useResearcherSearch(name);
  const visibleCandidates = isExpanded ? candidates : candidates.slice(0, COLLAPSED_COUNT);
  const hiddenCount = candidates.length - visibleCandidates.length;

  if (candidates.length === 0) {
    return (
      <View style={styles.notice}>
        {error ? (
          <InlineError message={describeError(error)} onRetry={() => void refetch()} />
        ) : (
          <Text variant="small" tone="secondary">
            {t(isPending ? "byName.searching" : "byName.noCandidates")}
          </Text>
        )}
      </View>
    );
  }
  return (
    <>
      <View role="list">
        {visibleCandidates.map((candidate) => (
          <ResearcherRow key={candidate.orcid} researcher={candidate} />
        ))}
      </View>
      {hiddenCount > 0 && (
        <Button
          kind="plain"
          label={t("byName.more", { count: hiddenCount })}
          onPress={() => setExpanded(true)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  notice: { minHeight: size.control, paddingHorizontal: space.lg, paddingTop: space.sm },
}));
