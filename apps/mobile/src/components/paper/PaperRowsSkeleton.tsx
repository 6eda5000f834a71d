import type { ReactElement } from "react";

import { SkeletonLine, SkeletonRows } from "@/components/shared";

export function PaperRowsSkeleton(): ReactElement {
  return (
    <SkeletonRows count={4}>
      <SkeletonLine thick width="36%" />
      <SkeletonLine thick />
      <SkeletonLine thick width="72%" />
      <SkeletonLine width="54%" />
      <SkeletonLine />
      <SkeletonLine />
      <SkeletonLine width="80%" />
    </SkeletonRows>
  );
}
