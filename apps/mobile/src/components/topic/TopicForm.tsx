import type { Topic } from "@lamella/contract";
import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Button, Text } from "@/components/primitives";
import { ActionBar, Banner, LargeTitle, ScrollBody } from "@/components/shared";
import { useTopicEditor } from "@/features/topics/useTopicEditor";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useReveal } from "@/hooks/useReveal";
import { EditorExit } from "@/navigation/EditorExit";

import { QueryTestCard } from "./QueryTestCard";
import { SubspecialtyField } from "./SubspecialtyField";
import { TopicFields } from "./TopicFields";

export function TopicForm({ topic }: { topic?: Topic }): ReactElement {
  const { t } = useTranslation("topics");
  const isOnline = useIsOnline();
  const { form, testResult, isTesting, isSaving, isSaved, test, save } = useTopicEditor(topic);
  const { errors, isDirty } = form.formState;
  const { scrollerProps, reveal } = useReveal();

  function startTest(): void {
    Keyboard.dismiss();
    test();
  }

  return (
    <FormProvider {...form}>
      <ScrollBody {...scrollerProps}>
        <LargeTitle title={t(topic ? "editor.editTitle" : "editor.newTitle")} />
        <TopicFields />
        <SubspecialtyField />
        {testResult ? (
          <QueryTestCard result={testResult} onLayout={reveal} />
        ) : (
          <Text variant="small" tone="quiet">
            {t("test.help")}
          </Text>
        )}
      </ScrollBody>
      {errors.root?.message !== undefined && (
        <Banner tone="error" icon="alert-circle-outline" message={errors.root.message} />
      )}
      <ActionBar>
        <Button
          kind="secondary"
          label={t("editor.test")}
          disabled={!isOnline}
          loading={isTesting}
          onPress={startTest}
        />
        <Button
          label={t("editor.save")}
          disabled={!isOnline}
          loading={isSaving}
          onPress={() => save()}
        />
      </ActionBar>
      <EditorExit hasChanges={isDirty} isSaved={isSaved} />
    </FormProvider>
  );
}
