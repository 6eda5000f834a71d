import type { QueryTest, Topic, TopicDraft } from "@lamella/contract";
import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query";
import { useState } from "react";

import { isRefusal } from "@/api/errors";
import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";

import { createTopicCreator } from "./topicCreator";

function changeTopics(queryClient: QueryClient, change: (topics: Topic[]) => Topic[]): void {
  queryClient.setQueryData<Topic[]>(queryKeys.topics, (topics = []) => change(topics));
  void queryClient.invalidateQueries({ queryKey: queryKeys.topics });
  void queryClient.invalidateQueries({ queryKey: queryKeys.feed });
}

/** Changes the topic given, or makes a new one. */
export function useSaveTopic(id?: string): UseMutationResult<Topic, Error, TopicDraft> {
  const api = useApi();
  const queryClient = useQueryClient();
  const [create] = useState(() => createTopicCreator(api));
  return useMutation({
    mutationFn: (body) => (id ? api.updateTopic({ params: { id }, body }) : create(body)),
    onSuccess: (saved) =>
      changeTopics(queryClient, (topics) =>
        topics.some((topic) => topic.id === saved.id)
          ? topics.map((topic) => (topic.id === saved.id ? saved : topic))
          : [...topics, saved],
      ),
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
      changeTopics(queryClient, (topics) => topics.filter((topic) => topic.id !== id)),
  });
}

export function useTestQuery(): UseMutationResult<QueryTest, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: (query) => api.testQuery({ body: { query } }) });
}
