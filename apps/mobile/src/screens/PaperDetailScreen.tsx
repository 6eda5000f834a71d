import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isRefusal } from "@/api/errors";
import { CollectionsButton } from "@/components/library/CollectionsButton";
import { SaveButton } from "@/components/library/SaveButton";
import { PaperReader } from "@/components/paper/PaperReader";
import { Button, IconButton } from "@/components/primitives";
import { ActionBar, EmptyState, Header, Screen } from "@/components/shared";
import { useMarkOpened } from "@/features/feed/openedPapers";
import { pubmedUrl } from "@/features/papers/citation";
import { useOpenLink } from "@/features/papers/useOpenLink";
import { usePaper } from "@/features/papers/usePaper";
import { usePaperSharing } from "@/features/papers/usePaperSharing";
import type { RootScreenProps } from "@/navigation/types";
import { useBack } from "@/navigation/useBack";
import { themedStyles } from "@/theme";

export function PaperDetailScreen({
  navigation,
  route,
}: RootScreenProps<"PaperDetail">): ReactElement {
  const { t } = useTranslation("paper");
  const styles = useStyles();
  const back = useBack();
  const { sharePaper } = usePaperSharing();
  const openLink = useOpenLink();
  const reading = usePaper(route.params.pmid);
  const { paper, error } = reading;
  const isMissing = !paper && (isRefusal(error, "not_found") || isRefusal(error, "invalid_input"));
  useMarkOpened(paper?.pmid);

  return (
    <Screen>
      <Header {...back}>
        {paper && (
          <>
            <IconButton icon="share-outline" label={t("share")} onPress={() => sharePaper(paper)} />
            <CollectionsButton paper={paper} />
            <SaveButton paper={paper} variant="header" />
          </>
        )}
      </Header>
      {isMissing ? (
        <EmptyState picture="papers" title={t("missing.title")} message={t("missing.message")}>
          <Button
            label={t("missing.action")}
            onPress={() => navigation.popTo("Tabs", { screen: "Feed" })}
          />
        </EmptyState>
      ) : (
        <PaperReader {...reading} from={route.params.from} />
      )}
      {paper && (
        <ActionBar>
          <Button
            kind="secondary"
            label={t("ask")}
            style={styles.action}
            onPress={() =>
              navigation.popTo("Tabs", { screen: "Assistant", params: { pmid: paper.pmid } })
            }
          />
          <Button
            label={t("pubmedShort")}
            aria-label={t("pubmed")}
            style={styles.action}
            trailingIcon="open-outline"
            onPress={() => openLink(pubmedUrl(paper.pmid))}
          />
        </ActionBar>
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  // Keeps both buttons on one row at a width of 320.
  action: { paddingHorizontal: space.sm },
}));
