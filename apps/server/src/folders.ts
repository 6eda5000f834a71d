import { fileURLToPath } from "node:url";

// This file and the built bundle both sit one level below the server's folder.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL("../migrations", import.meta.url));
export const WEB_BUILD_FOLDER = fileURLToPath(new URL("../../mobile/dist", import.meta.url));
