import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/primitives";
import { useTextField } from "@/hooks/useTextField";

import { QueryField } from "./QueryField";
import { SubspecialtyField } from "./SubspecialtyField";

/** The `name`, `query` and `subspecialtyId` fields of the form around it. */
export function TopicFields(): ReactElement {
  const { t } = useTranslation("topics");
  const { setFocus } = useFormContext();
  const nameField = useTextField("name");
  return (
    <>
      <TextField
        {...nameField}
        label={t("editor.name")}
        placeholder={t("editor.namePlaceholder")}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("query")}
        submitBehavior="submit"
      />
      <QueryField />
      <SubspecialtyField />
    </>
  );
}
