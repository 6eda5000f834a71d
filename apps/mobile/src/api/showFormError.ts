import type { FieldPath, FieldValues, UseFormSetError } from "react-hook-form";

import { describeError } from "./describeError";
import { RefusalError } from "./errors";

/** Puts a failure beside the field that the server names, or else on the form as `errors.root`. */
export function showFormError<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  error: unknown,
  fields: FieldPath<Values>[],
): void {
  const field = fields.find((name) => error instanceof RefusalError && error.reply.field === name);
  setError(field ?? "root", { message: describeError(error) }, { shouldFocus: true });
}
