import { DAY_MS, weekStartOf } from "@lamella/contract";
import fc from "fast-check";
import { expect, test } from "vitest";

test("any moment lies in the seven days from its week's Monday, in UTC", () => {
  const moments = fc.date({ min: new Date(0), max: new Date("2100-01-01"), noInvalidDate: true });
  const property = fc.property(moments, (moment) => {
    const monday = new Date(weekStartOf(moment));
    expect(monday.getUTCDay()).toBe(1);
    expect(Math.floor((moment - monday) / (7 * DAY_MS))).toBe(0);
  });
  fc.assert(property, { seed: 7 });
});
