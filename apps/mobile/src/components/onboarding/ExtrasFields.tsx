import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TextField } from "@/components/primitives";
import { SectionLabel } from "@/components/shared";
import { TopicFields } from "@/components/topic/TopicFields";
import { useTextField } from "@/hooks/useTextField";
import { themedStyles } from "@/theme";

export function ExtrasFields(): ReactElement {
  const { t } = useTranslation("onboarding");
  const styles = useStyles();
  const orcidField = useTextField("orcidId");
  return (
    <>
      <TopicFields />
      <View style={styles.orcid}>
        <SectionLabel label={t("extras.orcidSection")} />
        <TextField
          {...orcidField}
          label={t("extras.orcidLabel")}
          placeholder={t("extras.orcidPlaceholder")}
          hint={t("extras.orcidHint")}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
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
