import type { TopicDraft, TopicSuggestion } from "@lamella/contract";
import { type ReactElement, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { Button } from "@/components/primitives";
import { Banner, SectionLabel, showToast, Skeleton, SkeletonLine } from "@/components/shared";
import { useSubspecialties } from "@/features/account/useSubspecialties";
import { groupSuggestions, shortlistSuggestions } from "@/features/topics/suggestionGroups";
import { useTopicSuggestions } from "@/features/topics/useTopicSuggestions";
import { useIsOnline } from "@/hooks/useIsOnline";
import { themedStyles } from "@/theme";

import { SuggestionPills } from "./SuggestionPills";
import { SuggestionSheet } from "./SuggestionSheet";

interface TopicSuggestionsProps {
  followedIds: readonly string[];
  /** Shows the whole shortlist, in place of one line that scrolls. */
  wrap?: boolean;
}

/** Ready-made topics, each of which fills the form around it. */
export function TopicSuggestions({
  followedIds,
  wrap,
}: TopicSuggestionsProps): ReactElement | null {
  const { t } = useTranslation("topics");
  const { t: tCommon } = useTranslation("common");
  const styles = useStyles();
  const isOnline = useIsOnline();
  const form = useFormContext<TopicDraft>();
  const query = useWatch({ control: form.control, name: "query" });
  const suggestions = useTopicSuggestions();
  const subspecialties = useSubspecialties();
  const [isBrowsing, setBrowsing] = useState(false);
  const groups = groupSuggestions(suggestions.data ?? [], subspecialties.data ?? [], followedIds);
  const chosen = suggestions.data?.find((suggestion) => suggestion.query === query);
  const missing = [suggestions, subspecialties].filter(({ data }) => !data);

  function fill(draft: TopicDraft): void {
    for (const field of ["name", "query", "subspecialtyId"] as const) {
      form.setValue(field, draft[field], { shouldDirty: true });
    }
    form.clearErrors(["name", "query"]);
  }

  function choose(suggestion: TopicSuggestion): void {
    const typed = { ...form.getValues() };
    Keyboard.dismiss();
    setBrowsing(false);
    fill(suggestion);
    if (!(typed.name || typed.query) || typed.name === chosen?.name) return;
    showToast({
      message: t("suggestions.replaced"),
      action: { label: tCommon("undo"), onPress: () => fill(typed) },
    });
  }

  if (missing.some(({ isError }) => isError)) {
    if (!isOnline) return null;
    const onPress = (): void => missing.forEach(({ refetch }) => void refetch());
    return (
      <Banner
        inset
        message={t("suggestions.failed")}
        action={{ label: tCommon("retry"), onPress }}
      />
    );
  }
  return (
    <View role="group" aria-label={t("suggestions.title")}>
      <View style={styles.heading}>
        <View style={styles.label}>
          <SectionLabel label={t("suggestions.section")} />
        </View>
        <Button
          kind="plain"
          label={t("suggestions.all")}
          disabled={missing.length > 0}
          onPress={() => setBrowsing(true)}
        />
      </View>
      {missing.length > 0 ? (
        <Skeleton>
          <SkeletonLine thick />
          <SkeletonLine width="60%" />
        </Skeleton>
      ) : (
        <SuggestionPills
          wrap={wrap}
          suggestions={shortlistSuggestions(groups)}
          chosen={chosen}
          onChoose={choose}
        />
      )}
      <SuggestionSheet
        visible={isBrowsing}
        groups={groups}
        chosen={chosen}
        onChoose={choose}
        onClose={() => setBrowsing(false)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: -space.md,
    marginRight: -space.md,
  },
  label: { flex: 1 },
}));
