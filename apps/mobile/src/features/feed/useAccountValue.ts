import { type QueryKey, skipToken, useQuery, useQueryClient } from "@tanstack/react-query";

/** State kept in the account's cache, so that it outlives a restart and leaves at sign-out. */
export function useAccountValue<Value>(
  queryKey: QueryKey,
  initial: Value,
): [Value, (change: (current: Value) => Value) => void] {
  const queryClient = useQueryClient();
  const { data } = useQuery<Value>({ queryKey, queryFn: skipToken });
  return [
    data ?? initial,
    (change) => queryClient.setQueryData<Value>(queryKey, (current) => change(current ?? initial)),
  ];
}
