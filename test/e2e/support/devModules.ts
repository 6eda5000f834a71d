import { register } from "tsx/cjs/api";

// dev/ and the app are CommonJS packages that import ES modules. Playwright's loader can't
// cross that line, so tsx loads these, as it does for `npm run dev`.
const loader = register({ namespace: "dev" });
const load = (path) => loader.require(`../../../dev/${path}.ts`, import.meta.url);

export const { createLinking } = load("../apps/mobile/src/navigation/linking");
export const { signInCodeOf } = load("mail/signInCode");
export const { runExpo } = load("run/expo");
export const { corpusSource, SAMPLE_SOURCE } = load("run/paperSource");
export const { startBackend } = load("run/startBackend");
export const { createThrowawayDatabase } = load("run/throwawayDatabase");
export const { SAMPLE_FOLLOWS, SAMPLE_PROFILE, SAMPLE_TOPICS } = load("samples/sampleAccount");
export const { isFliteInstalled } = load("speech/isFliteInstalled");
export const { startSpeechStandIn } = load("speech/speechStandIn");

loader.unregister();
