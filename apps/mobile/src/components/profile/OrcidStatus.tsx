import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeError } from "@/api/describeError";
import { IconButton, Text } from "@/components/primitives";
import { ActionMenu, ConfirmDialog, showToast } from "@/components/shared";
import { useUpdateMe } from "@/features/account/useUpdateMe";
import { useOpenLink } from "@/features/papers/useOpenLink";
import { themedStyles } from "@/theme";
import { formatAgo } from "@/utils/dates";

interface OrcidStatusProps {
  orcidId: string;
  syncedAt: string | null;
}

export function OrcidStatus({ orcidId, syncedAt }: OrcidStatusProps): ReactElement {
  const { t } = useTranslation("profile");
  const { t: tCommon } = useTranslation("common");
  const styles = useStyles();
  const openLink = useOpenLink();
  const updateMe = useUpdateMe();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [isDialogOpen, setDialogOpen] = useState(false);

  function unlinkOrcid(): void {
    updateMe.mutate(
      { orcidId: null },
      {
        onError: (error) =>
          showToast({ message: t("unlink.failed", { reason: describeError(error) }) }),
        onSettled: () => setDialogOpen(false),
      },
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text variant="label" tone="accent">
          {syncedAt
            ? t("status.synced", { ago: formatAgo(syncedAt, tCommon) })
            : t("status.linked")}
        </Text>
        <Text selectable variant="meta" tone="quiet">
          {orcidId}
        </Text>
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        size="md"
        tone="quiet"
        label={t("status.options")}
        onPress={() => setMenuOpen(true)}
      />
      <ActionMenu
        title={t("status.menuTitle")}
        visible={isMenuOpen}
        onClose={() => setMenuOpen(false)}
        actions={[
          {
            label: t("status.openRecord"),
            icon: "open-outline",
            onPress: () => openLink(`https://orcid.org/${orcidId}`),
          },
          {
            label: t("unlink.action"),
            icon: "unlink-outline",
            destructive: true,
            onPress: () => setDialogOpen(true),
          },
        ]}
      />
      <ConfirmDialog
        destructive
        title={t("unlink.title")}
        message={t("unlink.message")}
        confirmLabel={t("unlink.confirm")}
        visible={isDialogOpen}
        loading={updateMe.isPending}
        onConfirm={unlinkOrcid}
        onClose={() => setDialogOpen(false)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -space.sm,
    marginRight: -space.md,
  },
  labels: { flex: 1 },
}));
