import { COLLECTION_NAME_MAX_LENGTH } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, TextField } from "@/components/primitives";
import type { CollectionNameForm } from "@/features/library/useCollectionNameForm";
import { useTextField } from "@/hooks/useTextField";

interface CollectionNameFieldsProps {
  form: CollectionNameForm;
  submitLabel: string;
}

export function CollectionNameFields({
  form,
  submitLabel,
}: CollectionNameFieldsProps): ReactElement {
  const { t } = useTranslation("library");
  const field = useTextField("name", form.control);
  return (
    <>
      <TextField
        {...field}
        autoFocus
        label={t("name.label")}
        placeholder={t("name.placeholder")}
        characterLimit={COLLECTION_NAME_MAX_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <Button label={submitLabel} loading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
