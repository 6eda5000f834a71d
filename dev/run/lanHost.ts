import type { NetworkInterfaceInfo } from "node:os";

const ALL_INTERFACES = "0.0.0.0";
const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "::1"];

/** The address at which phones reach a server listening on `hostSetting`. Undefined for loopback. */
export function findLanHost(
  hostSetting: string | undefined,
  interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>,
): string | undefined {
  const host = hostSetting?.trim();
  if (!host || LOOPBACK_HOSTS.includes(host)) return undefined;

  const addresses = Object.values(interfaces)
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
  if (addresses.length === 0) {
    throw new Error(`HOST is ${host}, but this computer has no IPv4 network address.`);
  }
  if (host === ALL_INTERFACES) return addresses[0];
  if (addresses.includes(host)) return host;
  throw new Error(
    `HOST is ${host}. Set it to one of ${[ALL_INTERFACES, ...addresses].join(", ")}.`,
  );
}
