import { WEB_BUILD_FOLDER } from "./folders";
import { unwrapError } from "./log";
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
  const { message, code } = unwrapError(error) as NodeJS.ErrnoException;
  console.error(`Lamella can't run. ${message || code}`);
  process.exitCode = 1;
}
