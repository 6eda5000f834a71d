// Expo compiles only this file; tsx lets it import the app's TypeScript config.
import "tsx/cjs";

import { describeApp } from "@lamella/mobile/app.config";
import type { ExpoConfig } from "expo/config";

export default (): ExpoConfig => describeApp("../apps/mobile/assets");
