import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SectionLabel, Sheet } from "@/components/shared";
import type { SuggestionGroup } from "@/features/topics/suggestionGroups";
import { themedStyles } from "@/theme";

import { type SuggestionChoice, SuggestionPills } from "./SuggestionPills";

interface SuggestionSheetProps extends SuggestionChoice {
  visible: boolean;
  groups: SuggestionGroup[];
  onClose: () => void;
}

export function SuggestionSheet({
  visible,
  groups,
  onClose,
  ...choice
}: SuggestionSheetProps): ReactElement {
  const { t } = useTranslation("topics");
  const styles = useStyles();
  return (
    <Sheet visible={visible} title={t("suggestions.title")} onClose={onClose}>
      {groups.map(({ subspecialty: { id, name }, isFollowed, suggestions }) => (
        <View key={id} role="radiogroup" aria-label={name} style={styles.group}>
          <SectionLabel
            label={name}
            tone={isFollowed ? "accent" : "quiet"}
            detail={isFollowed ? t("suggestions.followed") : undefined}
          />
          <SuggestionPills wrap suggestions={suggestions} {...choice} />
        </View>
      ))}
    </Sheet>
  );
}

const useStyles = themedStyles(({ space }) => ({ group: { gap: space.xs, marginTop: space.sm } }));
