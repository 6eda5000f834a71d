import type { Digest } from "@lamella/contract";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

const DATE_PATTERN = "d\u00a0MMM";

/** Returns the interpolation values of the strings that name a digest's period. */
export function formatPeriod({ startDate, endDate }: Digest): { start: string; end: string } {
  return {
    start: format(parseISO(startDate), DATE_PATTERN),
    end: format(parseISO(endDate), DATE_PATTERN),
  };
}
