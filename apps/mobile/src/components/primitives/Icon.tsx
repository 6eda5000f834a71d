import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactElement } from "react";

import { COLOR_OF_TONE, type Theme, type Tone, useTheme } from "@/theme";

export type IconName = ComponentProps<typeof Ionicons>["name"];

export interface IconProps {
  name: IconName;
  size?: keyof Theme["size"]["icon"];
  tone?: Tone;
}

/** Hidden from screen readers: the control or text beside it carries the meaning. */
export function Icon({ name, size = "md", tone = "main" }: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={theme.size.icon[size]}
      color={theme.colors[COLOR_OF_TONE[tone]]}
    />
  );
}
