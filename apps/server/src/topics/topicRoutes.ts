import { routes, type Topic, type User } from "@lamella/contract";

import type { Serve } from "../http/serve";
import { PUBMED_CALLS } from "../limits/pubmedCalls";
import { spendAllowance } from "../limits/rateLimit";
import type { Services } from "../services";
import { createTopic, deleteTopic, topicNotFound, updateTopic } from "./editTopics";
import { listSuggestions } from "./listSuggestions";
import { listTopicMatches } from "./listTopicMatches";
import { listTopics } from "./listTopics";
import { testQuery } from "./testQuery";

export function serveTopics(serve: Serve, services: Services): void {
  async function readTopic(user: User, id: string): Promise<Topic> {
    const topic = (await listTopics(services, user)).find((listed) => listed.id === id);
    if (!topic) throw topicNotFound();
    return topic;
  }

  serve(routes.listTopics, async ({ user }) => ({ items: await listTopics(services, user) }));

  serve(routes.createTopic, async ({ user, body }) => {
    await spendAllowance(services, PUBMED_CALLS, user.id);
    return readTopic(user, await createTopic(services, user, body));
  });

  serve(routes.updateTopic, async ({ user, params, body }) => {
    await spendAllowance(services, PUBMED_CALLS, user.id);
    await updateTopic(services, user, params.id, body);
    return readTopic(user, params.id);
  });

  serve(routes.deleteTopic, ({ user, params }) => deleteTopic(services, user, params.id));

  serve(routes.listTopicMatches, ({ user, params, query }) =>
    listTopicMatches(services.db, user, params.id, query.offset ?? 0),
  );

  serve(routes.testQuery, async ({ user, body }) => {
    await spendAllowance(services, PUBMED_CALLS, user.id);
    return testQuery(services, body.query);
  });

  serve(routes.listTopicSuggestions, async () => ({ items: await listSuggestions(services.db) }));
}
