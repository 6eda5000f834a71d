import { once } from "node:events";
import { createServer } from "node:net";

/** Checks before anything starts, so that the message can name the setting to change. */
export async function readFreePort(setting: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[setting] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${setting} must be a port number from 1 to 65535.`);
  }
  const probe = createServer();
  try {
    await once(probe.listen(port, "127.0.0.1"), "listening");
  } catch (cause) {
    const fault = (cause as NodeJS.ErrnoException).code === "EADDRINUSE" ? "in use" : "not allowed";
    throw new Error(`Port ${port} is ${fault}. Set ${setting} to another port.`, { cause });
  }
  await once(probe.close(), "close");
  return port;
}
