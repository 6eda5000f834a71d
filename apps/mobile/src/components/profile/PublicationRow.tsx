import type { Publication } from "@lamella/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, Touchable } from "@/components/primitives";
import { Chip } from "@/components/shared";
import { useOpenLink } from "@/features/papers/useOpenLink";
import { getExternalUrl } from "@/features/profile/publicationItems";
import { themedStyles } from "@/theme";

export function PublicationRow({ publication }: { publication: Publication }): ReactElement {
  const { t } = useTranslation("profile");
  const styles = useStyles();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { kind, title, journal, firstAuthor, isStored, pmid } = publication;
  const externalUrl = getExternalUrl(publication);

  const description = (
    <View style={styles.description}>
      <Text variant="bodyStrong">{title}</Text>
      <View style={styles.metadata}>
        {kind !== "paper" && <Chip label={t(`publications.kinds.${kind}`)} />}
        {firstAuthor && <Chip tone="accent" label={t("publications.firstAuthor")} />}
        {journal !== null && (
          <Text variant="meta" tone="quiet" style={styles.journal}>
            {journal}
          </Text>
        )}
      </View>
    </View>
  );

  if (isStored && pmid) {
    return (
      <Touchable
        feedback="highlight"
        onPress={() => navigation.navigate("PaperDetail", { pmid })}
        style={styles.row}
      >
        {description}
        <Icon name="chevron-forward" size="sm" tone="quiet" />
      </Touchable>
    );
  }
  if (externalUrl) {
    return (
      <Touchable
        feedback="highlight"
        accessibilityHint={t("publications.opensBrowser")}
        onPress={() => openLink(externalUrl)}
        style={styles.row}
      >
        {description}
        <Icon name="open-outline" size="sm" tone="quiet" />
      </Touchable>
    );
  }
  return (
    <View accessible style={styles.row}>
      {description}
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
  description: { flex: 1, gap: space.xs },
  metadata: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    rowGap: space.xs,
  },
  journal: { flexShrink: 1 },
}));
