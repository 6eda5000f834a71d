import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { Skeleton, SkeletonLine } from "@/components/shared";
import { useIsOnline } from "@/hooks/useIsOnline";
import { themedStyles } from "@/theme";

import { NotePreview } from "./NotePreview";

/** A saved paper whose metadata is not on the device yet. Its note is still available. */
export function PendingPaperRow({ pmid }: { pmid: string }): ReactElement {
  const { t } = useTranslation("library");
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <View style={styles.row}>
      {isOnline ? (
        <Skeleton>
          <SkeletonLine thick width="36%" />
          <SkeletonLine thick />
          <SkeletonLine width="54%" />
          <SkeletonLine width="80%" />
        </Skeleton>
      ) : (
        <>
          <Text variant="cardTitle">{t("paper.pmid", { pmid })}</Text>
          <Text variant="small" tone="quiet">
            {t("paper.notDownloaded")}
          </Text>
        </>
      )}
      <View style={styles.footer}>
        <NotePreview pmid={pmid} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  row: {
    padding: space.lg,
    paddingBottom: space.xs,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
  footer: { flexDirection: "row" },
}));
