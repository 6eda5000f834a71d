import { type PlanLimitName, RECORD_SCHEMAS } from "@lamella/contract";

import type { Toast } from "@/components/shared/toast";
import { i18n } from "@/i18n";

import type { EditRefusal, RawChange } from "./engine/types";

const t = i18n.getFixedT(null, "sync");

function describeChange({ kind, value }: RawChange): string {
  const collection = kind === "collection" && RECORD_SCHEMAS.collection.value.safeParse(value).data;
  if (collection) return t("refused.collection", { name: collection.name });
  if (value && (kind === "saved" || kind === "note" || kind === "favoriteJournal")) {
    return t(`refused.${kind}`);
  }
  return t("refused.change");
}

/** One toast for all of `refusals`. A plan limit has priority, because the user can act on it. */
export function buildRefusalToast(
  refusals: EditRefusal[],
  openPaywall: (limit: PlanLimitName) => void,
): Toast | undefined {
  const planRefusal = refusals.find(({ error }) => error.limit);
  const refusal = planRefusal ?? refusals[0];
  if (!refusal) return undefined;

  const { change, error } = refusal;
  const otherCount = refusals.length - 1;
  const sentences = [
    describeChange(change),
    error.message,
    planRefusal && change.kind === "collection" && t("refused.papersKept"),
    otherCount > 0 && t("refused.others", { count: otherCount }),
  ];
  return {
    message: sentences.filter(Boolean).join(" "),
    action: planRefusal && {
      label: t("refused.upgrade"),
      onPress: () => openPaywall(error.limit as PlanLimitName),
    },
  };
}
