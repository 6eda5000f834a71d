import { expect, test } from "vitest";

import { findLanHost } from "../../../dev/run/lanHost";

const LOOPBACK = { lo: [{ address: "127.0.0.1", family: "IPv4", internal: true }] };
const INTERFACES = {
  ...LOOPBACK,
  wlan0: [
    { address: "fe80::1", family: "IPv6", internal: false },
    { address: "192.0.2.20", family: "IPv4", internal: false },
  ],
  tun0: [{ address: "198.51.100.7", family: "IPv4", internal: false }],
};

test.each([undefined, "", "localhost", "127.0.0.1"])("HOST=%s stays off the network", (host) => {
  expect(findLanHost(host, INTERFACES)).toBeUndefined();
});

test("HOST=0.0.0.0 selects the first external IPv4 address", () => {
  expect(findLanHost("0.0.0.0", INTERFACES)).toBe("192.0.2.20");
});

test("HOST selects one of several addresses", () => {
  expect(findLanHost(" 198.51.100.7 ", INTERFACES)).toBe("198.51.100.7");
});

test("an address of another computer is rejected with the valid values", () => {
  expect(() => findLanHost("192.0.2.99", INTERFACES)).toThrow("0.0.0.0, 192.0.2.20, 198.51.100.7");
});

test("a computer with no network is reported", () => {
  expect(() => findLanHost("0.0.0.0", LOOPBACK)).toThrow("no IPv4 network address");
});
