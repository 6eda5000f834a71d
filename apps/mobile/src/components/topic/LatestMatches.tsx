import type { QueryTest } from "@lamella/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { displayTitle } from "@/components/paper/displayTitle";
import { Icon, Text, Touchable } from "@/components/primitives";
import { SectionLabel } from "@/components/shared";
import { themedStyles } from "@/theme";

interface LatestMatchesProps {
  papers: QueryTest["latest"];
  isStale: boolean;
}

export function LatestMatches({ papers, isStale }: LatestMatchesProps): ReactElement {
  const { t } = useTranslation("topics");
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.block}>
      <SectionLabel label={t("test.latest")} />
      {papers.map(({ pmid, title }) => (
        <Touchable
          key={pmid}
          role="link"
          onPress={() => navigation.navigate("PaperDetail", { pmid })}
          style={styles.paper}
        >
          <Text
            variant="small"
            tone={isStale ? "quiet" : "main"}
            numberOfLines={3}
            style={styles.title}
          >
            {displayTitle(title)}
          </Text>
          <Icon name="chevron-forward" size="sm" tone="quiet" />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  block: { marginTop: space.sm, marginBottom: -space.sm },
  paper: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: size.target,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
}));
