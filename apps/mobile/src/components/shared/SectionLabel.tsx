import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { themedStyles, type Tone } from "@/theme";

interface SectionLabelProps {
  label: string;
  /** A count at the far end, such as "3 of 5". */
  detail?: string;
  tone?: Tone;
}

export function SectionLabel({ label, detail, tone = "quiet" }: SectionLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Text role="heading" aria-level={2} variant="section" tone={tone} style={styles.label}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="meta" tone={tone}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  label: { flex: 1 },
}));
