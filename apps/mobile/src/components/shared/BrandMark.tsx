import type { ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { type Theme, useTheme } from "@/theme";

/** Two open rings around a dot: the layers in which bone is laid down. */
export function BrandMark({ size = "md" }: { size?: keyof Theme["size"]["mark"] }): ReactElement {
  const theme = useTheme();
  const side = theme.size.mark[size];
  return (
    <Svg aria-hidden width={side} height={side} viewBox="0 0 48 48">
      <Path
        d="M24 3A21 21 0 1 0 45 24M24 36A12 12 0 1 1 36 24"
        fill="none"
        stroke={theme.colors.accent}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Circle cx={24} cy={24} r={4.5} fill={theme.colors.accent} />
    </Svg>
  );
}
