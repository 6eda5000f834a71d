import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives";
import { useCopySharedList } from "@/features/sharing/useCopySharedList";

interface CopyListButtonProps {
  token: string;
  /** True when the user requested the copy before signing in. */
  shouldCopyOnMount: boolean;
  onShareChanged: () => void;
}

export function CopyListButton({
  token,
  shouldCopyOnMount,
  onShareChanged,
}: CopyListButtonProps): ReactElement {
  const { t } = useTranslation("sharing");
  const { copyList, isCopying } = useCopySharedList(token, onShareChanged);

  useEffect(() => {
    if (shouldCopyOnMount) copyList();
  }, [copyList, shouldCopyOnMount]);

  return (
    <Button icon="add" label={t("list.copy")} loading={isCopying} onPress={() => copyList()} />
  );
}
