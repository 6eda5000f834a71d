import type { Topic } from "@lamella/contract";
import { type ReactElement, useRef } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, type LayoutChangeEvent, type ScrollView } from "react-native";

import { Button, Text } from "@/components/primitives";
import { ActionBar, Banner, LargeTitle, ScrollBody } from "@/components/shared";
import { useTopicEditor } from "@/features/topics/useTopicEditor";
import { useIsOnline } from "@/hooks/useIsOnline";
import { EditorExit } from "@/navigation/EditorExit";

import { QueryTestCard } from "./QueryTestCard";
import { SubspecialtyField } from "./SubspecialtyField";
import { TopicFields } from "./TopicFields";

export function TopicForm({ topic }: { topic?: Topic }): ReactElement {
  const { t } = useTranslation("topics");
  const isOnline = useIsOnline();
  const { form, testResult, isTesting, isSaving, isSaved, test, save } = useTopicEditor(topic);
  const { errors, isDirty } = form.formState;
  const body = useRef<ScrollView>(null);

  function startTest(): void {
    Keyboard.dismiss();
    test();
  }

  function revealResult({ nativeEvent }: LayoutChangeEvent): void {
    body.current?.scrollTo({ y: nativeEvent.layout.y });
  }

  return (
    <FormProvider {...form}>
      <ScrollBody ref={body}>
        <LargeTitle title={t(topic ? "editor.editTitle" : "editor.newTitle")} />
        <TopicFields />
        <SubspecialtyField />
        {testResult ? (
          <QueryTestCard result={testResult} onLayout={revealResult} />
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
