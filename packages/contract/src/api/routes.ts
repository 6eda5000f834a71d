import { accountRoutes } from "./account";
import { authRoutes } from "./auth";
import { feedRoutes } from "./feed";
import { healthRoutes } from "./health";
import { journalRoutes } from "./journals";
import { matrixRoutes } from "./matrix";
import { paperRoutes } from "./papers";
import { searchRoutes } from "./search";
import { topicRoutes } from "./topics";

/** The whole API. */
export const routes = {
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...feedRoutes,
  ...paperRoutes,
  ...topicRoutes,
  ...matrixRoutes,
  ...journalRoutes,
  ...searchRoutes,
};
