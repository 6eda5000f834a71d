import type { Topic, TopicChanges, TopicDraft } from "@lamella/contract";
import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { isRefusal } from "@/api/errors";
import { useApi } from "@/hooks/useApi";

import { storeTopics } from "./storeTopics";
import { createTopicCreator } from "./topicCreator";

function withSaved(topics: Topic[], saved: Topic): Topic[] {
  return topics.some((topic) => topic.id === saved.id)
    ? topics.map((topic) => (topic.id === saved.id ? saved : topic))
    : [...topics, saved];
}

/** Changes the topic given, or makes a new one. */
export function useSaveTopic(id?: string): UseMutationResult<Topic, Error, TopicDraft> {
  const api = useApi();
  const queryClient = useQueryClient();
  const [create] = useState(() => createTopicCreator(api));
  return useMutation({
    mutationFn: (body) => (id ? api.updateTopic({ params: { id }, body }) : create(body)),
    onSuccess: (saved) => storeTopics(queryClient, (topics) => withSaved(topics, saved)),
  });
}

export function useDeleteTopic(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) =>
      api.deleteTopic({ params: { id } }).catch((error: unknown) => {
        if (!isRefusal(error, "not_found")) throw error;
      }),
    onSuccess: (_, id) =>
      storeTopics(queryClient, (topics) => topics.filter((topic) => topic.id !== id)),
  });
}

export function useSetTopicStatus(
  id: string,
): UseMutationResult<Topic, Error, TopicChanges["status"]> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (status) => api.updateTopic({ params: { id }, body: { status } }),
    onSuccess: (saved) => storeTopics(queryClient, (topics) => withSaved(topics, saved)),
  });
}
