import type { Reason } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon, Text, Touchable } from "@/components/primitives";
import { themedStyles } from "@/theme";

import { TERM_ICONS } from "./termIcons";

interface ReasonTagProps {
  /** A paper outside the user's interests has none, but still has a score. */
  reason: Reason | undefined;
  onPress: () => void;
}

export function ReasonTag({ reason, onPress }: ReasonTagProps): ReactElement {
  const { t } = useTranslation("feed");
  const styles = useStyles();
  const words = reason ? t(`reason.${reason.type}`, { label: reason.label }) : t("why.title");
  return (
    <Touchable
      aria-label={reason ? t("why.open", { reason: words }) : words}
      onPress={onPress}
      style={styles.tag}
    >
      <Icon
        name={reason ? TERM_ICONS[reason.type] : "information-circle-outline"}
        size="sm"
        tone="accent"
      />
      <Text variant="label" tone="accent" numberOfLines={1} style={styles.words}>
        {words}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  tag: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs + space.xxs,
    minHeight: size.target,
  },
  words: { flexShrink: 1 },
}));
