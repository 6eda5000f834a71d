import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PaperLibraryCard } from "@/components/library/PaperLibraryCard";
import { Banner, ScrollBody } from "@/components/shared";
import { flagsOf } from "@/features/papers/flags";
import type { PaperReading } from "@/features/papers/usePaper";
import { themedStyles } from "@/theme";

import { Abstract } from "./Abstract";
import { AuthorLine } from "./AuthorLine";
import { BuildNotice } from "./BuildNotice";
import { EvidenceBox } from "./EvidenceBox";
import { MeshTerms } from "./MeshTerms";
import { PaperCredit } from "./PaperCredit";
import { PaperFacts } from "./PaperFacts";
import { PaperLinks } from "./PaperLinks";
import { PaperPending } from "./PaperPending";
import { PaperTitle } from "./PaperTitle";
import { SourceLine } from "./SourceLine";
import { SummaryBox } from "./SummaryBox";
import { UpNext } from "./UpNext";

export function PaperReader({
  paper,
  detail,
  error,
  retry,
  from,
}: PaperReading & { from?: string }): ReactElement {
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
            <PaperTitle title={paper.title} />
            <AuthorLine authors={(detail ?? paper).authors} />
          </View>
          <EvidenceBox paper={paper} />
          {detail?.abstractSections.length !== 0 && <SummaryBox summary={paper.summary} />}
          <PaperLibraryCard paper={paper} />
        </>
      )}
      {detail ? (
        <>
          <Abstract paper={detail} />
          <PaperLinks paper={detail} />
          <MeshTerms terms={detail.meshTerms} />
          <PaperFacts paper={detail} />
          {from && <UpNext pmid={detail.pmid} from={from} />}
          <BuildNotice />
          <PaperCredit />
        </>
      ) : (
        <PaperPending paper={paper} error={error} retry={retry} />
      )}
    </ScrollBody>
  );
}

const useStyles = themedStyles(({ space }) => ({
  page: { paddingHorizontal: space.xl },
  heading: { gap: space.md },
}));
