import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OrcidField } from "@/components/profile/OrcidField";
import { SectionLabel } from "@/components/shared";
import { TopicFields } from "@/components/topic/TopicFields";
import { TopicSuggestions } from "@/components/topic/TopicSuggestions";
import type { OnboardingValues } from "@/features/account/onboardingSchema";
import { themedStyles } from "@/theme";

export function ExtrasFields(): ReactElement {
  const { t } = useTranslation("onboarding");
  const styles = useStyles();
  const followedIds = useWatch<OnboardingValues, "subspecialties">({ name: "subspecialties" });
  return (
    <>
      <TopicSuggestions wrap followedIds={followedIds} />
      <TopicFields />
      <View style={styles.orcid}>
        <SectionLabel label={t("extras.orcidSection")} />
        <OrcidField />
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  orcid: {
    gap: space.md,
    paddingTop: space.xl,
    borderTopWidth: size.hairline,
    borderColor: colors.hairline,
  },
}));
