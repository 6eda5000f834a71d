import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/primitives";
import { AppVersion } from "@/components/settings/AppVersion";
import { SettingsSection } from "@/components/settings/SettingsSection";
import { Header, LargeTitle, ListRow, Screen, ScrollBody } from "@/components/shared";
import { useOpenLink } from "@/features/papers/useOpenLink";
import { CREDIT_SECTIONS } from "@/features/settings/creditSections";
import { useBack } from "@/navigation/useBack";
import { themedStyles } from "@/theme";

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation("settings", { keyPrefix: "credits" });
  const styles = useStyles();
  const back = useBack();
  const openLink = useOpenLink();
  return (
    <Screen>
      <Header {...back} />
      <ScrollBody>
        <LargeTitle title={t("title")} subtitle={t("subtitle")} />
        {CREDIT_SECTIONS.map(({ id, links }) => (
          <SettingsSection key={id} title={t(`sections.${id}.title`)}>
            <Text variant="small" tone="secondary" style={styles.text}>
              {t(`sections.${id}.text`)}
            </Text>
            {links.map((link) => (
              <ListRow
                key={link.id}
                label={t(`links.${link.id}`)}
                trailingIcon="open-outline"
                onPress={() => openLink(link.url)}
              />
            ))}
          </SettingsSection>
        ))}
        <AppVersion />
      </ScrollBody>
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({ text: { padding: space.lg } }));
