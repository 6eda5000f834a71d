import { SIGN_IN_CODE_LENGTH } from "@lamella/contract";

import type { CaughtMessage } from "./mailCatcher";

const CODE = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export function signInCodeOf(message: CaughtMessage): string | undefined {
  return /\bcode\b/i.test(message.subject) ? CODE.exec(message.text)?.[0] : undefined;
}
