import { routes, type Topic, type User } from "@lamella/contract";

import type { Serve } from "../http/serve";
import { spendAllowance, type RateLimit } from "../limits/rateLimit";
import type { Services } from "../services";
import { MINUTE_MS } from "../time";
import { createTopic, deleteTopic, topicNotFound, updateTopic } from "./editTopics";
import { listTopics } from "./listTopics";

/** Everyone shares one allowance at PubMed, so no single user may spend it. */
const PUBMED_CALLS: RateLimit = {
  name: "PubMed calls by a user",
  allowed: 100,
  windowMs: 10 * MINUTE_MS,
  complaint: "That is a lot of PubMed searches in a short time.",
};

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

  serve(routes.testQuery, async ({ user, body }) => {
    await spendAllowance(services, PUBMED_CALLS, user.id);
    const { count, translation } = await services.pubmed.search(body.query, {
      priority: "interactive",
      limit: 0,
    });
    return { count, translation };
  });
}
