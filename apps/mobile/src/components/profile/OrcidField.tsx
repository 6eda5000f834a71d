import { normalizeOrcid } from "@lamella/contract";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/primitives";
import { useTextField } from "@/hooks/useTextField";

/** The `orcidId` field of the enclosing form. It validates as soon as the iD has 16 characters. */
export function OrcidField({ onSubmit }: { onSubmit?: () => void }): ReactElement {
  const { t } = useTranslation("profile");
  const { trigger } = useFormContext();
  const field = useTextField("orcidId");

  function changeText(text: string): void {
    field.onChangeText(text);
    if (field.error !== undefined || normalizeOrcid(text) !== null) void trigger("orcidId");
  }

  return (
    <TextField
      {...field}
      label={t("field.label")}
      placeholder={t("field.placeholder")}
      hint={t("field.hint")}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      onChangeText={changeText}
      onSubmitEditing={onSubmit}
    />
  );
}
