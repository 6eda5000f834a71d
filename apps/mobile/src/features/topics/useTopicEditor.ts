import { zodResolver } from "@hookform/resolvers/zod";
import { type QueryTest, type Topic, type TopicDraft, topicDraftSchema } from "@lamella/contract";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";

import { showFormError } from "@/api/showFormError";

import { useSaveTopic, useTestQuery } from "./topicActions";

interface TopicEditor {
  form: UseFormReturn<TopicDraft>;
  /** Only while the query is still the one that was tested. */
  testResult: QueryTest | undefined;
  isTesting: boolean;
  isSaving: boolean;
  isSaved: boolean;
  test(): void;
  save(): void;
}

export function useTopicEditor(topic: Topic | undefined): TopicEditor {
  const saveTopic = useSaveTopic(topic?.id);
  const testQuery = useTestQuery();
  const form = useForm({
    resolver: zodResolver(topicDraftSchema),
    defaultValues: {
      name: topic?.name ?? "",
      query: topic?.query ?? "",
      subspecialtyId: topic?.subspecialtyId ?? null,
    },
  });
  const query = useWatch({ control: form.control, name: "query" });
  const onError = (error: Error): void => showFormError(form.setError, error, ["name", "query"]);

  async function test(): Promise<void> {
    form.clearErrors("root");
    if (await form.trigger("query", { shouldFocus: true })) testQuery.mutate(query, { onError });
  }

  return {
    form,
    testResult: testQuery.variables === query ? testQuery.data : undefined,
    isTesting: testQuery.isPending,
    isSaving: saveTopic.isPending,
    isSaved: saveTopic.isSuccess,
    test,
    save: form.handleSubmit((draft) => saveTopic.mutate(draft, { onError })),
  };
}
