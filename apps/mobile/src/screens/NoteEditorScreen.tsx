import { pmidSchema } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NoteForm } from "@/components/library/NoteForm";
import { EmptyState, Header, Screen } from "@/components/shared";
import type { RootScreenProps } from "@/navigation/types";
import { useBack } from "@/navigation/useBack";

export function NoteEditorScreen({ route }: RootScreenProps<"NoteEditor">): ReactElement {
  const { t } = useTranslation("paper");
  const back = useBack();
  const pmid = pmidSchema.safeParse(route.params.pmid).data;
  return (
    <Screen>
      <Header {...back} />
      {pmid ? (
        <NoteForm key={pmid} pmid={pmid} />
      ) : (
        <EmptyState picture="papers" title={t("missing.title")} message={t("missing.message")} />
      )}
    </Screen>
  );
}
