import type {
  PasskeyAssertion,
  PasskeyCreationOptions,
  PasskeyRegistration,
  PasskeyRequestOptions,
} from "@lamella/contract";
import { create, get, isSupported } from "react-native-passkeys";

import { PasskeyError, toPasskeyError } from "./passkeyError";

/** The platform's WebAuthn client. Both prompts reject with a `PasskeyError`. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(options: PasskeyCreationOptions): Promise<PasskeyRegistration["credential"]>;
  getCredential(options: PasskeyRequestOptions): Promise<PasskeyAssertion["credential"]>;
}

async function requireCredential<Result>(request: Promise<Result | null>): Promise<Result> {
  const credential = await request.catch((error: Error) => {
    throw toPasskeyError(error);
  });
  if (!credential) throw new PasskeyError("canceled");
  return credential;
}

export const devicePasskeys: Passkeys = {
  isSupported,
  createCredential: (options) => requireCredential(create(options)),
  getCredential: (options) => requireCredential(get(options)),
};
