import { accountRoutes } from "./account";
import { assistantRoutes } from "./assistant";
import { audioRoutes } from "./audio";
import { authRoutes } from "./auth";
import { billingRoutes } from "./billing";
import { exportRoutes } from "./exports";
import { feedRoutes } from "./feed";
import { healthRoutes } from "./health";
import { journalRoutes } from "./journals";
import { matrixRoutes } from "./matrix";
import { paperRoutes } from "./papers";
import { searchRoutes } from "./search";
import { shareRoutes } from "./shares";
import { syncRoutes } from "./sync";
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
  ...syncRoutes,
  ...shareRoutes,
  ...exportRoutes,
  ...billingRoutes,
  ...assistantRoutes,
  ...audioRoutes,
};
