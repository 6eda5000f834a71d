import type { Topic } from "@lamella/contract";
import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Button } from "@/components/primitives";
import { ActionBar, Banner, LargeTitle, ScrollBody } from "@/components/shared";
import { useMe } from "@/features/account/useMe";
import { useQueryTester } from "@/features/topics/useQueryTester";
import { useTopicEditor } from "@/features/topics/useTopicEditor";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useReveal } from "@/hooks/useReveal";
import { EditorExit } from "@/navigation/EditorExit";

import { QueryTestCard } from "./QueryTestCard";
import { TopicFields } from "./TopicFields";
import { TopicSuggestions } from "./TopicSuggestions";

export function TopicForm({ topic }: { topic?: Topic }): ReactElement {
  const { t } = useTranslation("topics");
  const isOnline = useIsOnline();
  const { form, isSaving, isSaved, save } = useTopicEditor(topic);
  const tester = useQueryTester(form);
  const followedIds = useMe().data?.subspecialties ?? [];
  const { errors, isDirty } = form.formState;
  const { scrollerProps, reveal } = useReveal();

  function startTest(): void {
    Keyboard.dismiss();
    tester.test();
  }

  return (
    <FormProvider {...form}>
      <ScrollBody {...scrollerProps}>
        <LargeTitle title={t(topic ? "editor.editTitle" : "editor.newTitle")} />
        {!topic && <TopicSuggestions followedIds={followedIds} />}
        <TopicFields />
        <QueryTestCard tester={tester} onFreshLayout={reveal} />
      </ScrollBody>
      {errors.root?.message !== undefined && (
        <Banner tone="error" icon="alert-circle-outline" message={errors.root.message} />
      )}
      <ActionBar>
        <Button
          kind="secondary"
          label={t("editor.test")}
          disabled={!isOnline}
          loading={tester.isTesting}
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
