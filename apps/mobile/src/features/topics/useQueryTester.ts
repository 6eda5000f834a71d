import type { QueryTest, TopicDraft } from "@lamella/contract";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";

import { showFormError } from "@/api/showFormError";
import { useApi } from "@/hooks/useApi";

export interface QueryTester {
  result: QueryTest | undefined;
  /** The query is no longer the one that gave the result. */
  isStale: boolean;
  isTesting: boolean;
  test(): void;
  /** Present while a wider query is on offer. */
  widen?: () => void;
  /** Present while the query is still as `widen` left it. */
  undoWidening?: () => void;
}

export function useQueryTester(form: UseFormReturn<TopicDraft>): QueryTester {
  const api = useApi();
  const query = useWatch({ control: form.control, name: "query" });
  const [tested, setTested] = useState<{ query: string; result: QueryTest }>();
  const [widening, setWidening] = useState<{ from: string; to: string }>();
  const run = useMutation({ mutationFn: (body: { query: string }) => api.testQuery({ body }) });
  const isStale = tested?.query !== query;
  const widerQuery = isStale ? null : tested.result.widerQuery;

  async function test(): Promise<void> {
    form.clearErrors("root");
    if (!(await form.trigger("query", { shouldFocus: true }))) return;
    run.mutate(
      { query: form.getValues("query") },
      {
        onSuccess: (result, body) => setTested({ ...body, result }),
        onError: (error) => showFormError(form.setError, error, ["query"]),
      },
    );
  }

  function retestWith(next: string): void {
    form.setValue("query", next, { shouldDirty: true });
    void test();
  }

  function widenTo(to: string): void {
    setWidening({ from: query, to });
    retestWith(to);
  }

  return {
    result: tested?.result,
    isStale,
    isTesting: run.isPending,
    test,
    widen: widerQuery ? () => widenTo(widerQuery) : undefined,
    undoWidening: widening?.to === query ? () => retestWith(widening.from) : undefined,
  };
}
