import type { Digest } from "@lamella/contract";
import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Text } from "@/components/primitives";
import { EmptyState, LargeTitle } from "@/components/shared";
import { usePlayBriefing } from "@/features/briefing/usePlayBriefing";
import { formatPeriod } from "@/features/digest/formatPeriod";
import { themedStyles } from "@/theme";

import { NextIssueCard } from "./NextIssueCard";

interface DigestMastheadProps {
  digest: Digest;
  topPmids: string[];
}

export function DigestMasthead({ digest, topPmids }: DigestMastheadProps): ReactElement {
  const { t } = useTranslation("digest");
  const styles = useStyles();
  const navigation = useNavigation();
  const playBriefing = usePlayBriefing();
  const period = formatPeriod(digest);
  return (
    <View style={styles.container}>
      <View style={styles.title}>
        <Text variant="section" tone="accent">
          {t("issueDate", { date: format(digest.issuedAt, "EEEE, d MMM yyyy") })}
        </Text>
        <LargeTitle title={t("title")} />
        {digest.total > 0 && (
          <Text variant="reading" tone="secondary">
            {t("lead", { count: digest.total, ...period })}
          </Text>
        )}
      </View>
      {digest.total === 0 && (
        <EmptyState picture="papers" title={t("empty.title")} message={t("empty.message", period)}>
          <Button label={t("empty.action")} onPress={() => navigation.navigate("Topics")} />
        </EmptyState>
      )}
      {topPmids.length > 0 && (
        <Button
          icon="play"
          label={t("play", { count: topPmids.length })}
          onPress={() => playBriefing({ title: t("briefingTitle", period), pmids: topPmids })}
        />
      )}
      <NextIssueCard nextIssueAt={digest.nextIssueAt} />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  container: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.sm },
  title: { gap: space.xs },
}));
