import type { RecordValue } from "@lamella/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Text } from "@/components/primitives";
import { Banner, Sheet } from "@/components/shared";
import { mergeNotes } from "@/features/library/libraryChanges";
import { usePaperActions } from "@/features/library/usePaperActions";
import { useRecord } from "@/sync";

import { NoteCard } from "./NoteCard";
import { PaperCaption } from "./PaperCaption";

export type NoteConflict = RecordValue<"noteConflict"> & { id: string };

interface NoteConflictSheetProps {
  conflict: NoteConflict;
  onClosed: () => void;
}

export function NoteConflictSheet({ conflict, onClosed }: NoteConflictSheetProps): ReactElement {
  const { t } = useTranslation("library");
  const [isVisible, setVisible] = useState(true);
  const { resolveNoteConflict } = usePaperActions(conflict.pmid);
  const note = useRecord("note", conflict.pmid);
  const mergedText = note ? mergeNotes(note.text, conflict.text) : null;

  function resolveConflict(text?: string): void {
    // A second tap during the exit animation would merge the text twice.
    if (isVisible) resolveNoteConflict(conflict.id, text);
    setVisible(false);
  }

  return (
    <Sheet
      visible={isVisible}
      title={t("conflict.title")}
      onClose={() => setVisible(false)}
      onClosed={onClosed}
      footer={
        <>
          {mergedText !== null && (
            <Button label={t("conflict.keepBoth")} onPress={() => resolveConflict(mergedText)} />
          )}
          <Button
            kind={note ? "secondary" : "primary"}
            label={t("conflict.use")}
            onPress={() => resolveConflict(conflict.text)}
          />
          <Button kind="plain" label={t("conflict.discard")} onPress={() => resolveConflict()} />
        </>
      }
    >
      <PaperCaption pmid={conflict.pmid} />
      {note && mergedText === null && <Banner inset message={t("conflict.tooLong")} />}
      <NoteCard label={t("conflict.recovered")} text={conflict.text} />
      {note ? (
        <NoteCard label={t("conflict.current")} text={note.text} />
      ) : (
        <Text variant="small" tone="quiet">
          {t("conflict.noCurrent")}
        </Text>
      )}
    </Sheet>
  );
}
