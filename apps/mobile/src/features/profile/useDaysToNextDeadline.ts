import { getDeadlineStatus } from "@/features/conferences/deadlines";
import { useConferences } from "@/features/conferences/useConferences";
import { useToday } from "@/features/conferences/useToday";

/** Null when no abstract deadline is open. The server sorts conferences by deadline. */
export function useDaysToNextDeadline(): number | null {
  const today = useToday();
  const conferences = useConferences().data ?? [];
  const statuses = conferences.map((conference) => getDeadlineStatus(conference, today));
  return statuses.find((status) => status.kind === "open")?.daysLeft ?? null;
}
