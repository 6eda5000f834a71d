import type { Paper } from "@lamella/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EvidenceChips } from "@/components/paper/EvidenceChips";
import { FlagChips } from "@/components/paper/FlagChips";
import { PaperTitle } from "@/components/paper/PaperTitle";
import { SourceLine } from "@/components/paper/SourceLine";
import { Button, Text } from "@/components/primitives";
import { themedStyles } from "@/theme";

/** The text that is being read, in its written form. */
export function CurrentPaper({ paper }: { paper: Paper }): ReactElement {
  const { t } = useTranslation("briefing");
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <PaperTitle title={paper.title} />
        <SourceLine paper={paper} />
      </View>
      <EvidenceChips paper={paper}>
        <FlagChips paper={paper} />
      </EvidenceChips>
      <Text variant="reading">{paper.summary}</Text>
      <Button
        kind="secondary"
        icon="document-text-outline"
        label={t("openPaper")}
        onPress={() => navigation.navigate("PaperDetail", { pmid: paper.pmid })}
        style={styles.openButton}
      />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  container: { gap: space.md, paddingBottom: space.lg },
  heading: { gap: space.xs },
  openButton: { alignSelf: "flex-start" },
}));
