import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { showFormError } from "@/api/showFormError";
import { useSaveTopic } from "@/features/topics/topicActions";
import { useRuntime } from "@/services/runtime";

import {
  type OnboardingAnswers,
  onboardingSchema,
  type OnboardingValues,
} from "./onboardingSchema";
import { useMe } from "./useMe";
import { useUpdateMe } from "./useUpdateMe";

const NO_ANSWERS: OnboardingValues = {
  role: null,
  subspecialties: [],
  name: "",
  query: "",
  subspecialtyId: null,
  orcidId: "",
};

interface Onboarding {
  form: UseFormReturn<OnboardingValues, unknown, OnboardingAnswers>;
  isSaving: boolean;
  finish(): void;
  clear(fields: readonly (keyof OnboardingValues)[]): void;
}

export function useOnboarding(): Onboarding {
  const { sessionKeeper } = useRuntime();
  const saveTopic = useSaveTopic();
  const updateMe = useUpdateMe();
  const form = useForm({
    resolver: zodResolver(onboardingSchema),
    mode: "onTouched",
    defaultValues: NO_ANSWERS,
  });

  // The server decides, so finishing on another device counts here too.
  const isOnboarded = useMe().data?.onboarded;
  useEffect(() => {
    if (isOnboarded) void sessionKeeper.finishOnboarding();
  }, [isOnboarded, sessionKeeper]);

  const save = useMutation({
    // The topic goes first: saving the profile ends onboarding, and a refused query needs its form.
    async mutationFn({ name, query, subspecialtyId, ...profile }: OnboardingAnswers) {
      if (name && query) await saveTopic.mutateAsync({ name, query, subspecialtyId });
      await updateMe.mutateAsync(profile);
    },
    onError: (error) => showFormError(form.setError, error, ["name", "query", "orcidId"]),
  });

  return {
    form,
    isSaving: save.isPending,
    finish: form.handleSubmit((answers) => save.mutate(answers)),
    clear: (fields) => fields.forEach((field) => form.setValue(field, NO_ANSWERS[field])),
  };
}
