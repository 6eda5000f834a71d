import { accountRoutes } from "./account";
import { authRoutes } from "./auth";
import { feedRoutes } from "./feed";
import { healthRoutes } from "./health";
import { paperRoutes } from "./papers";
import { topicRoutes } from "./topics";

/** The whole API. */
export const routes = {
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...feedRoutes,
  ...paperRoutes,
  ...topicRoutes,
};
