import type { Researcher } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/primitives";
import { useFollowToggle } from "@/features/network/useFollowToggle";
import { useOpenLink } from "@/features/papers/useOpenLink";
import { themedStyles } from "@/theme";

export function ResearcherActions({ researcher }: { researcher: Researcher }): ReactElement {
  const { t } = useTranslation("network");
  const styles = useStyles();
  const openLink = useOpenLink();
  const { isFollowing, label, accessibilityLabel, toggleFollow } = useFollowToggle(researcher);
  return (
    <View style={styles.container}>
      <Button
        kind={isFollowing ? "secondary" : "primary"}
        icon={isFollowing ? "checkmark" : "person-add-outline"}
        label={label}
        aria-label={accessibilityLabel}
        onPress={toggleFollow}
      />
      <Button
        kind="plain"
        trailingIcon="open-outline"
        label={t("researcher.orcid", { orcid: researcher.orcid })}
        onPress={() => openLink(`https://orcid.org/${researcher.orcid}`)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ container: { gap: space.xs } }));
