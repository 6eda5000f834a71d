import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Icon, Text } from "@/components/primitives";
import { Card, InlineError } from "@/components/shared";
import { describePasskeyError } from "@/features/passkeys/describePasskeyError";
import {
  setPasskeyOfferVisible,
  usePasskeyOfferStore,
} from "@/features/passkeys/passkeyOfferStore";
import { useAddPasskey } from "@/features/passkeys/usePasskeys";
import { useServices } from "@/hooks/useServices";
import { themedStyles } from "@/theme";

/** Offers a first passkey after a sign-in by code. Includes its own margins. */
export function PasskeyOffer(): ReactElement | null {
  const { t } = useTranslation("passkeys");
  const styles = useStyles();
  const { passkeys } = useServices();
  const isVisible = usePasskeyOfferStore((state) => state.isVisible);
  const addPasskey = useAddPasskey();
  if (!isVisible || !passkeys.isSupported()) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Icon name="finger-print-outline" size="lg" tone="accent" />
        <View style={styles.text}>
          <Text variant="bodyStrong">{t("offer.title")}</Text>
          <Text variant="small" tone="secondary">
            {t("offer.message")}
          </Text>
        </View>
      </View>
      {addPasskey.error && <InlineError message={describePasskeyError(addPasskey.error)} />}
      <View style={styles.actions}>
        <Button
          kind="plain"
          label={t("offer.dismiss")}
          onPress={() => setPasskeyOfferVisible(false)}
        />
        <Button
          kind="secondary"
          label={t("add")}
          loading={addPasskey.isPending}
          onPress={() => addPasskey.mutate()}
        />
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { marginHorizontal: space.lg, marginVertical: space.sm, paddingVertical: space.md },
  summary: { flexDirection: "row", gap: space.md },
  text: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: space.sm },
}));
