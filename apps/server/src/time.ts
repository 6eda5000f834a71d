export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export function shiftMoment(moment: Date, milliseconds: number): Date {
  return new Date(moment.getTime() + milliseconds);
}
