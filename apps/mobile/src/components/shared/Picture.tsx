import type { ReactElement } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { useTheme } from "@/theme";

/** Each is drawn on a 24-point grid, and pinned to the same stack of papers. */
const EMBLEMS = {
  papers: "M10.5 4.5a6 6 0 1 0 0 12a6 6 0 0 0 0-12ZM15 15l4.5 4.5",
  topics: "M12.5 4.5h7v7l-8 8-7-7ZM16 8v.01",
  saved: "M7 4.5h10v15l-5-4-5 4Z",
  filters: "M4.5 7.5h15M7.5 12.5h9M10.5 17.5h3",
  offline: "M7.5 17.5a4 4 0 0 1-.5-8a5.2 5.2 0 0 1 10 1a3.5 3.5 0 0 1 0 7ZM5 4l14 16",
  audio:
    "M5 14v-2a7 7 0 0 1 14 0v2M5 14h3v5H6.5A1.5 1.5 0 0 1 5 17.5ZM19 14h-3v5h1.5a1.5 1.5 0 0 0 1.5-1.5Z",
  waiting: "M12 4a8 8 0 1 0 0 16a8 8 0 0 0 0-16ZM12 8v4.5h3.5",
};

export type PictureName = keyof typeof EMBLEMS;

export function Picture({ name }: { name: PictureName }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={132} height={120} viewBox="0 0 132 120">
      <Circle cx={66} cy={60} r={58} fill={colors.accentSoft} />
      <G fill={colors.surface} stroke={colors.accent} strokeWidth={2}>
        <Rect
          x={34}
          y={26}
          width={52}
          height={66}
          rx={7}
          transform="rotate(-10 60 59)"
          strokeOpacity={0.35}
        />
        <Rect x={42} y={25} width={52} height={68} rx={7} />
      </G>
      <Rect x={50} y={35} width={16} height={7} rx={2.5} fill={colors.accent} />
      <Path
        d="M51 52h34M51 61h34M51 70h20"
        stroke={colors.accent}
        strokeOpacity={0.35}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={96} cy={88} r={20} fill={colors.accent} stroke={colors.page} strokeWidth={3} />
      <Path
        d={EMBLEMS[name]}
        transform="translate(84 76)"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
