import { accountRoutes } from "./account";
import { assistantRoutes } from "./assistant";
import { audioRoutes } from "./audio";
import { authRoutes } from "./auth";
import { billingRoutes } from "./billing";
import { conferenceRoutes } from "./conferences";
import { digestRoutes } from "./digest";
import { exportRoutes } from "./exports";
import { feedRoutes } from "./feed";
import { healthRoutes } from "./health";
import { journalRoutes } from "./journals";
import { matrixRoutes } from "./matrix";
import { networkRoutes } from "./network";
import { paperRoutes } from "./papers";
import { passkeyRoutes } from "./passkeys";
import { profileRoutes } from "./profile";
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
  ...profileRoutes,
  ...networkRoutes,
  ...conferenceRoutes,
  ...digestRoutes,
  ...passkeyRoutes,
};
