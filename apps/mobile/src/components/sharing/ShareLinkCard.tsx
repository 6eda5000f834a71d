import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { Text } from "@/components/primitives";
import { Card } from "@/components/shared";
import { themedStyles, useTheme } from "@/theme";
import { lightColors } from "@/theme/tokens/colors";

const QR_CODE_SIZE = 216;

export function ShareLinkCard({ url }: { url: string }): ReactElement {
  const { t } = useTranslation("sharing");
  const { space } = useTheme();
  const styles = useStyles();
  return (
    <Card>
      <View accessible role="img" aria-label={t("qrCode")} style={styles.qrCode}>
        <QRCode
          value={url}
          size={QR_CODE_SIZE}
          quietZone={space.xxl}
          // Dark on light in both themes: many scanners can't read an inverted code.
          color={lightColors.text}
          backgroundColor={lightColors.surface}
        />
      </View>
      <Text selectable centered variant="small" tone="secondary">
        {url}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles(({ radius }) => ({
  qrCode: { alignSelf: "center", overflow: "hidden", borderRadius: radius.md },
}));
