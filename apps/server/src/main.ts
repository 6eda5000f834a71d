import { WEB_BUILD_FOLDER } from "./folders";
import { explainError } from "./log";
import { loadEnvironment, readSettings } from "./settings";
import { startLamella } from "./start";

try {
  const settings = readSettings(loadEnvironment());
  const lamella = await startLamella({
    ...settings,
    WEB_ROOT: settings.WEB_ROOT ?? WEB_BUILD_FOLDER,
  });
  await new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  await lamella.stop();
} catch (error) {
  console.error(`Lamella can't run. ${explainError(error)}`);
  process.exitCode = 1;
}
