import { WEB_BUILD_FOLDER } from "./folders";
import { explainError } from "./log";
import { loadEnvironment, readSettings } from "./settings";
import { stopOnSignal } from "./shutdown";
import { startLamella } from "./start";

try {
  const settings = readSettings(loadEnvironment());
  const lamella = await startLamella({
    ...settings,
    WEB_ROOT: settings.WEB_ROOT ?? WEB_BUILD_FOLDER,
  });
  await stopOnSignal(lamella);
} catch (error) {
  console.error(`Lamella can't run. ${explainError(error)}`);
  process.exitCode = 1;
}
