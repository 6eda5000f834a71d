import type { Paper } from "@lamella/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Text, Touchable } from "@/components/primitives";
import { themedStyles } from "@/theme";

const FIRST_AUTHORS = 3;

export function AuthorLine({ authors }: Pick<Paper, "authors">): ReactElement | null {
  const { t } = useTranslation("paper");
  const styles = useStyles();
  const [isExpanded, setExpanded] = useState(false);
  const names = authors.map(({ name }) => name);
  const others = names.length - FIRST_AUTHORS;

  if (names.length === 0) return null;
  if (others <= 1)
    return (
      <Text variant="small" tone="secondary">
        {names.join(", ")}
      </Text>
    );
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setExpanded(!isExpanded)}
      style={styles.target}
    >
      <Text variant="small" tone="secondary">
        {(isExpanded ? names : names.slice(0, FIRST_AUTHORS)).join(", ")}{" "}
        <Text variant="label" tone="accent">
          {isExpanded ? t("authors.fewer") : t("authors.more", { count: others })}
        </Text>
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ space }) => ({
  target: { marginVertical: -space.md, paddingVertical: space.md },
}));
