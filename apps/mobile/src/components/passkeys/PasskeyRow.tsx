import type { Passkey } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, IconButton, Text } from "@/components/primitives";
import { useIsOnline } from "@/hooks/useIsOnline";
import { themedStyles } from "@/theme";
import { formatAgo, formatDate } from "@/utils/dates";

interface PasskeyRowProps {
  passkey: Passkey;
  onRemove: () => void;
}

export function PasskeyRow({ passkey, onRemove }: PasskeyRowProps): ReactElement {
  const { t } = useTranslation("passkeys");
  const { t: tCommon } = useTranslation("common");
  const styles = useStyles();
  const isOnline = useIsOnline();
  const name = passkey.providerName ?? t("row.defaultName");
  const date = formatDate(passkey.createdAt, "day");
  const lastUse = passkey.lastUsedAt
    ? t("row.lastUsed", { ago: formatAgo(passkey.lastUsedAt, tCommon) })
    : t("row.neverUsed");

  return (
    <View style={styles.row}>
      <Icon name="key-outline" tone="accent" />
      <View style={styles.text}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="meta" tone="quiet">
          {t("row.added", { date })}
        </Text>
        <Text variant="meta" tone="quiet">
          {lastUse}
        </Text>
      </View>
      <IconButton
        icon="trash-outline"
        size="md"
        tone="error"
        label={t("row.remove", { name, date })}
        disabled={!isOnline}
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.md,
  },
  text: { flex: 1, gap: space.xxs },
}));
