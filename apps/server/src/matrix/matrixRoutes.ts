import { routes, weekStartOf } from "@lamella/contract";

import type { Serve } from "../http/serve";
import type { Services } from "../services";
import { readMatrix } from "./readMatrix";

export function serveMatrix(serve: Serve, { db, now }: Services): void {
  serve(routes.readMatrix, ({ user, query }) =>
    readMatrix(db, user, weekStartOf(query.week ?? now())),
  );
}
