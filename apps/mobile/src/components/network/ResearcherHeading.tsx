import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { themedStyles } from "@/theme";

import { Avatar } from "./Avatar";

interface ResearcherHeadingProps extends PropsWithChildren {
  name: string | null;
  institutions?: string[];
}

export function ResearcherHeading({
  name,
  institutions = [],
  children,
}: ResearcherHeadingProps): ReactElement {
  const { t } = useTranslation("network");
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.identity}>
        <Avatar large name={name} />
        <View style={styles.labels}>
          <Text role="heading" variant="paperTitle">
            {name ?? t("researcher.unnamed")}
          </Text>
          {institutions.length > 0 && (
            <Text variant="small" tone="secondary" numberOfLines={4}>
              {institutions.join(" · ")}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  container: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.sm },
  identity: { flexDirection: "row", alignItems: "center", gap: space.lg },
  labels: { flex: 1, gap: space.xxs },
}));
