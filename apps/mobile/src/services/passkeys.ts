import type {
  PasskeyAssertion,
  PasskeyCreationOptions,
  PasskeyRegistration,
  PasskeyRequestOptions,
} from "@lamella/contract";
import { isRunningInExpoGo } from "expo";
import type * as PasskeyLibrary from "react-native-passkeys";

import { PasskeyError, toPasskeyError } from "./passkeyError";

/** The platform's WebAuthn client. Both prompts reject with a `PasskeyError`. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(options: PasskeyCreationOptions): Promise<PasskeyRegistration["credential"]>;
  getCredential(options: PasskeyRequestOptions): Promise<PasskeyAssertion["credential"]>;
}

function loadLibrary(): typeof PasskeyLibrary {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws on import in Expo Go, which lacks its native module
  return require("react-native-passkeys");
}

async function requireCredential<Result>(request: Promise<Result | null>): Promise<Result> {
  const credential = await request.catch((error: Error) => {
    throw toPasskeyError(error);
  });
  if (!credential) throw new PasskeyError("canceled");
  return credential;
}

export const devicePasskeys: Passkeys = {
  isSupported: () => !isRunningInExpoGo() && loadLibrary().isSupported(),
  createCredential: (options) => requireCredential(loadLibrary().create(options)),
  getCredential: (options) => requireCredential(loadLibrary().get(options)),
};
