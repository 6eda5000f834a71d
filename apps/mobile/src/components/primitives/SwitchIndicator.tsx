import type { ReactElement } from "react";
import { Platform, Switch } from "react-native";

import { useTheme } from "@/theme";

/** The platform's switch in the theme's colors. The surrounding row handles presses and focus. */
export function SwitchIndicator({ value }: { value: boolean }): ReactElement {
  const { colors } = useTheme();
  if (Platform.OS === "ios") {
    return (
      <Switch
        value={value}
        trackColor={{ false: colors.outline, true: colors.accent }}
        ios_backgroundColor={colors.outline}
      />
    );
  }
  return (
    <Switch
      value={value}
      trackColor={{ false: colors.hairline, true: colors.switchTrack }}
      thumbColor={value ? colors.accent : colors.outline}
      // react-native-web ignores `thumbColor` when on, and only `disabled` removes its tab stop.
      {...Platform.select({ web: { activeThumbColor: colors.accent, disabled: true } })}
    />
  );
}
