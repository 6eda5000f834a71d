import { zodResolver } from "@hookform/resolvers/zod";
import { NOTE_MAX_LENGTH, RECORD_SCHEMAS } from "@lamella/contract";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { HeaderBanner } from "@/components/connection/HeaderBanner";
import { Button, TextField } from "@/components/primitives";
import { ActionBar, LargeTitle, ScrollBody } from "@/components/shared";
import { usePaperActions } from "@/features/library/usePaperActions";
import { useTextField } from "@/hooks/useTextField";
import { EditorExit } from "@/navigation/EditorExit";
import { useRecord } from "@/sync";
import { themedStyles } from "@/theme";

import { NoteCard } from "./NoteCard";
import { PaperCaption } from "./PaperCaption";

export function NoteForm({ pmid }: { pmid: string }): ReactElement {
  const { t } = useTranslation("library");
  const styles = useStyles();
  const { saveNote } = usePaperActions(pmid);
  const storedText = useRecord("note", pmid)?.text ?? "";
  // The stored text that the draft derives from. A sync can change the note during editing.
  const [baseText, setBaseText] = useState(storedText);
  const [isSaved, setSaved] = useState(false);
  const form = useForm({
    resolver: zodResolver(RECORD_SCHEMAS.note.value),
    defaultValues: { text: storedText },
    mode: "onChange",
  });
  const field = useTextField("text", form.control);
  const { isDirty, isSubmitting } = form.formState;
  const isSaving = isSubmitting || isSaved;
  const hasRemoteEdit = !isSaving && storedText !== "" && storedText !== baseText;

  const submitNote = form.handleSubmit(async ({ text }) => {
    setSaved(isDirty ? await saveNote(text) : true);
  });

  function appendRemoteText(): void {
    const text = `${form.getValues("text")}\n\n${storedText}`;
    form.setValue("text", text, { shouldDirty: true, shouldValidate: true });
    setBaseText(storedText);
  }

  return (
    <>
      {hasRemoteEdit && (
        <HeaderBanner
          icon="documents-outline"
          message={t("note.remoteEdit")}
          action={{ label: t("conflict.keepBoth"), onPress: appendRemoteText }}
        />
      )}
      <ScrollBody>
        <LargeTitle title={t("note.title")} />
        <PaperCaption pmid={pmid} />
        <TextField
          {...field}
          autoFocus
          multiline
          label={t("note.label")}
          placeholder={t("note.placeholder")}
          hint={t("note.hint")}
          characterLimit={NOTE_MAX_LENGTH}
          style={styles.input}
        />
        {hasRemoteEdit && <NoteCard label={t("note.remoteVersion")} text={storedText} />}
      </ScrollBody>
      <ActionBar>
        <Button label={t("note.save")} loading={isSaving} onPress={() => void submitNote()} />
      </ActionBar>
      <EditorExit hasChanges={isDirty} isSaved={isSaved} />
    </>
  );
}

// A fixed height makes a long note scroll inside the field, which keeps the caret in view.
const useStyles = themedStyles(({ size }) => ({ input: { height: 2 * size.textArea } }));
