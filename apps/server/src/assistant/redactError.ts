import { unwrapError } from "../log";

/** Describes `thrown` without its message, in which a database or a model can quote the question. */
export function redactError(thrown: unknown): object {
  const error = unwrapError(thrown);
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, status } = error as { code?: unknown; status?: unknown };
  return {
    type: error.constructor.name,
    code: status ?? code,
    frames: error.stack?.replace(error.message, "").match(/(?<=^ +at ).+/gm),
  };
}
