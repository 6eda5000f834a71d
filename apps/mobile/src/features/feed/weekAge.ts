import { type IsoDate, shiftDate, weekStartOf } from "@lamella/contract";

export function weekAge(weekStart: IsoDate, now = new Date()): "current" | "previous" | "earlier" {
  const currentWeek = weekStartOf(now);
  if (weekStart >= currentWeek) return "current";
  return weekStart === shiftDate(currentWeek, -7) ? "previous" : "earlier";
}
