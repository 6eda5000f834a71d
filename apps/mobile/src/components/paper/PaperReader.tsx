import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { Banner, ScrollBody } from "@/components/shared";
import { flagsOf } from "@/features/papers/flags";
import type { PaperReading } from "@/features/papers/usePaper";
import { themedStyles } from "@/theme";

import { Abstract } from "./Abstract";
import { AuthorLine } from "./AuthorLine";
import { BuildNotice } from "./BuildNotice";
import { displayTitle } from "./displayTitle";
import { EvidenceBox } from "./EvidenceBox";
import { PaperCredit } from "./PaperCredit";
import { PaperFacts } from "./PaperFacts";
import { PaperPending } from "./PaperPending";
import { SourceLine } from "./SourceLine";
import { SummaryBox } from "./SummaryBox";

export function PaperReader({ paper, detail, error, retry }: PaperReading): ReactElement {
  const { t } = useTranslation("paper");
  const styles = useStyles();
  return (
    <ScrollBody contentContainerStyle={styles.page}>
      {paper && (
        <>
          {flagsOf(paper).map(({ name, tone, icon }) => (
            <Banner key={name} inset tone={tone} icon={icon} message={t(`flag.${name}.notice`)} />
          ))}
          <View style={styles.heading}>
            <SourceLine paper={paper} />
            <Text selectable role="heading" variant="paperTitle">
              {displayTitle(paper.title)}
            </Text>
            <AuthorLine authors={paper.authors} />
          </View>
          <EvidenceBox paper={paper} />
          {detail?.abstractSections.length !== 0 && <SummaryBox summary={paper.summary} />}
        </>
      )}
      {detail ? (
        <>
          <Abstract paper={detail} />
          <PaperFacts paper={detail} />
          <BuildNotice />
          <PaperCredit />
        </>
      ) : (
        <PaperPending error={error} retry={retry} />
      )}
    </ScrollBody>
  );
}

const useStyles = themedStyles(({ space }) => ({
  page: { paddingHorizontal: space.xl },
  heading: { gap: space.md },
}));
