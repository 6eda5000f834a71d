import { DEFAULT_DIGEST_SCHEDULE, type RecordValue } from "@lamella/contract";
import { useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useRecord, useSyncEngine } from "@/sync";

type DigestSchedule = RecordValue<"digestSchedule">;

export function useDigestSchedule(): [DigestSchedule, (value: DigestSchedule) => Promise<void>] {
  const engine = useSyncEngine();
  const queryClient = useQueryClient();
  const schedule = useRecord("digestSchedule", "account") ?? DEFAULT_DIGEST_SCHEDULE;

  async function saveSchedule(value: DigestSchedule): Promise<void> {
    await engine.write([{ kind: "digestSchedule", key: "account", value }]);
    await queryClient.invalidateQueries({ queryKey: queryKeys.digest });
  }

  return [schedule, saveSchedule];
}
