import type { User } from "@lamella/contract";
import { useTranslation } from "react-i18next";

import { useSubspecialties } from "@/features/account/useSubspecialties";

interface InterestNames {
  roleName: string | undefined;
  /** Comma-separated, or a count until the names have loaded. Empty when `user` has chosen none. */
  subspecialtyNames: string;
}

export function useInterestNames(user: User | undefined): InterestNames {
  const { t } = useTranslation("you");
  const subspecialties = useSubspecialties().data;
  const selectedIds = user?.subspecialties ?? [];

  function formatSubspecialties(): string {
    if (selectedIds.length === 0) return "";
    if (!subspecialties) return t("subspecialtyCount", { count: selectedIds.length });
    return subspecialties
      .filter(({ id }) => selectedIds.includes(id))
      .map(({ name }) => name)
      .join(", ");
  }

  return {
    roleName: user?.role ? t(`roles.${user.role}.name`) : undefined,
    subspecialtyNames: formatSubspecialties(),
  };
}
