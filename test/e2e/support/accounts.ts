import { randomBytes } from "node:crypto";

import { expect } from "@playwright/test";

import { signInCodeOf } from "./devModules";

const readMessages = new WeakSet();

export function newAddress() {
  return `reader-${randomBytes(4).toString("hex")}@example.org`;
}

/** Waits for a message to the address that no earlier call has read, and gives its code. */
export async function readEmailedCode(backend, email) {
  const newest = () => backend.mail.messages.find(({ to }) => to === email);
  await expect
    .poll(() => newest() && !readMessages.has(newest()), `a new message to ${email}`)
    .toBe(true);
  readMessages.add(newest());
  return signInCodeOf(newest());
}

function apiCaller(backend, token) {
  return async (method, path, body) => {
    const response = await fetch(backend.url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { "content-type": "application/json" }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
}

/**
 * Makes an account through the API; `call(method, path, body)` acts as its user.
 * A profile with `subspecialties` completes onboarding.
 */
export async function createAccount(backend, profile) {
  const email = newAddress();
  const callAsVisitor = apiCaller(backend);
  await callAsVisitor("POST", "/auth/start", { email });
  const code = await readEmailedCode(backend, email);
  const { token, user } = await callAsVisitor("POST", "/auth/verify", { email, code });
  const call = apiCaller(backend, token);
  return { email, token, call, user: profile ? await call("PATCH", "/me", profile) : user };
}

/** Buys Premium for an account from `createAccount`, and returns the updated user. */
export function grantPremium({ call, user }) {
  return call("POST", "/billing/verify", { store: "google", receipt: `dev-purchase.${user.id}` });
}
