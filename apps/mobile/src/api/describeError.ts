import { i18n } from "@/i18n";

import { RefusalError, UnreachableError } from "./errors";

/** Words for the user about any failure. */
export function describeError(error: unknown): string {
  if (error instanceof RefusalError) return error.message;
  if (error instanceof UnreachableError) return i18n.t(error.reason, { ns: "errors" });
  return i18n.t("unexpected", { ns: "errors" });
}
