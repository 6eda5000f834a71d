import { describeError } from "@/api/describeError";
import { i18n } from "@/i18n";
import { PasskeyError } from "@/services/passkeyError";

export function describePasskeyError(error: Error): string {
  if (error instanceof PasskeyError) return i18n.t(`errors.${error.reason}`, { ns: "passkeys" });
  return describeError(error);
}
