import { PLAN_LIMITS, type PlanLimitName, type User } from "@lamella/contract";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import type { TFunction } from "i18next";

export interface PaywallHeading {
  title: string;
  message: string;
}

/** The next UTC midnight in local time, such as "today at 7:00 PM". */
function formatQuotaReset(t: TFunction<"premium">, now: Date): string {
  const resetAt = new Date(now).setUTCHours(24, 0, 0, 0);
  const time = format(resetAt, "p");
  return t(isSameDay(resetAt, now) ? "reset.today" : "reset.tomorrow", { time });
}

export function buildPaywallHeading(
  t: TFunction<"premium">,
  { plan, planExpiresAt }: Pick<User, "plan" | "planExpiresAt">,
  limit: PlanLimitName | undefined,
  now = new Date(),
): PaywallHeading {
  const values = limit && { free: PLAN_LIMITS.free[limit], premium: PLAN_LIMITS.premium[limit] };
  if (plan === "free") {
    const key = `freeHeading.${limit ?? "none"}` as const;
    return { title: t(`${key}.title`), message: t(`${key}.message`, { ...values }) };
  }
  if (limit === "topics" || limit === "questions") {
    return {
      title: t(`premiumHeading.${limit}.title`),
      message: t(`premiumHeading.${limit}.message`, { ...values, reset: formatQuotaReset(t, now) }),
    };
  }
  return {
    title: t("premiumHeading.title"),
    message: planExpiresAt
      ? t("premiumHeading.expiry", { date: format(planExpiresAt, "d MMM yyyy") })
      : t("activated"),
  };
}
