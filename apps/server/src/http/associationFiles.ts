import type { FastifyInstance } from "fastify";

import type { Settings } from "../settings";

/** Serves the files that let iOS and Android trust the app with this host's links and credentials. */
export function serveAssociationFiles(app: FastifyInstance, settings: Settings): void {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS } = settings;

  if (APPLE_TEAM_ID) {
    const appIds = [`${APPLE_TEAM_ID}.${APP_ID}`];
    app.get("/.well-known/apple-app-site-association", async () => ({
      applinks: { details: [{ appIDs: appIds, components: [{ "/": "/app/*" }] }] },
      webcredentials: { apps: appIds },
    }));
  }

  if (ANDROID_CERT_FINGERPRINTS.length > 0) {
    app.get("/.well-known/assetlinks.json", async () => [
      {
        relation: [
          "delegate_permission/common.handle_all_urls",
          "delegate_permission/common.get_login_creds",
        ],
        target: {
          namespace: "android_app",
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
        },
      },
    ]);
  }
}
