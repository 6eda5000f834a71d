import type { Topic, TopicDraft } from "@lamella/contract";

import type { Api } from "@/api/apiClient";
import { UnreachableError } from "@/api/errors";

/**
 * Makes one topic however often it is called. A try whose reply was lost may have worked, so the
 * next one looks for its topic and amends it.
 */
export function createTopicCreator(
  api: Pick<Api, "listTopics" | "createTopic" | "updateTopic">,
): (draft: TopicDraft) => Promise<Topic> {
  const sentQueries = new Set<string>();

  async function send(body: TopicDraft): Promise<Topic> {
    const topics = sentQueries.size > 0 ? (await api.listTopics()).items : [];
    const made = topics.find((topic) => sentQueries.has(topic.query));
    return made ? api.updateTopic({ params: { id: made.id }, body }) : api.createTopic({ body });
  }

  return async (draft) => {
    try {
      const topic = await send(draft);
      sentQueries.add(topic.query);
      return topic;
    } catch (error) {
      if (error instanceof UnreachableError) sentQueries.add(draft.query);
      throw error;
    }
  };
}
