import type { PropsWithChildren, ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import type { MatrixSection } from "@/features/matrix/sections";
import { useTheme } from "@/theme";

/** The room for a section's label. Names and cells both leave it, and so stay in line. */
export function SectionBand({
  kind,
  children,
}: PropsWithChildren<Pick<MatrixSection, "kind">>): ReactElement {
  const { space, typography } = useTheme();
  const height = typography.section.lineHeight * useWindowDimensions().fontScale + space.xs;
  return <View style={{ height, marginTop: kind === "other" ? space.lg : 0 }}>{children}</View>;
}
