import type { User } from "@lamella/contract";
import { useTranslation } from "react-i18next";

import { useSubspecialties } from "@/features/account/useSubspecialties";

interface InterestNames {
  roleName: string | undefined;
  /** Comma-separated; empty when `user` has chosen none. */
  subspecialtyNames: string;
}

export function useInterestNames(user: User | undefined): InterestNames {
  const { t } = useTranslation("you");
  const subspecialties = useSubspecialties().data ?? [];
  const selected = subspecialties.filter(({ id }) => user?.subspecialties.includes(id));
  return {
    roleName: user?.role ? t(`roles.${user.role}.name`) : undefined,
    subspecialtyNames: selected.map(({ name }) => name).join(", "),
  };
}
