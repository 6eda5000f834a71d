import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Pill } from "@/components/shared";
import type { FeedNews } from "@/features/feed/steadyOrder";
import { themedStyles } from "@/theme";

interface NewsButtonProps {
  news: FeedNews | null;
  onPress: () => void;
}

/** Floats over the list, so that announcing papers moves no row. */
export function NewsButton({ news, onPress }: NewsButtonProps): ReactElement {
  const { t } = useTranslation("feed");
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.anchor}>
      {news && (
        <Pill
          selected
          icon="arrow-up"
          label={news.newPapers > 0 ? t("newPapers", { count: news.newPapers }) : t("updated")}
          onPress={onPress}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  anchor: { position: "absolute", bottom: space.md, alignSelf: "center" },
}));
