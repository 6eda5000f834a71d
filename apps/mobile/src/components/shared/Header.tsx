import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, Touchable } from "@/components/primitives";
import { themedStyles } from "@/theme";

interface HeaderProps {
  onBack?: () => void;
  /** The name of the screen that Back returns to. */
  backLabel?: string;
  /** What a tab shows in place of Back, such as a `LargeTitle`. */
  leading?: ReactNode;
  /** Buttons at the far end. */
  children?: ReactNode;
}

export function Header({ onBack, backLabel, leading, children }: HeaderProps): ReactElement {
  const { t } = useTranslation("common");
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {onBack ? (
        <Touchable
          aria-label={backLabel ? t("backTo", { screen: backLabel }) : t("back")}
          onPress={onBack}
          style={styles.back}
        >
          <Icon name="chevron-back" size="lg" />
          <Text numberOfLines={1}>{backLabel ?? t("back")}</Text>
        </Touchable>
      ) : (
        <View style={styles.leading}>{leading}</View>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: size.target + space.md,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    paddingHorizontal: space.sm,
  },
  back: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xxs,
    minHeight: size.target,
    paddingRight: space.md,
  },
  leading: { flexShrink: 1, paddingLeft: space.sm },
  actions: { flexDirection: "row", alignItems: "center" },
}));
