import type { ReactElement } from "react";

import { Text } from "@/components/primitives";
import { useServices } from "@/hooks/useServices";

export function BuildNotice(): ReactElement | null {
  const { notice } = useServices();
  if (!notice) return null;
  return (
    <Text variant="meta" tone="quiet">
      {notice}
    </Text>
  );
}
