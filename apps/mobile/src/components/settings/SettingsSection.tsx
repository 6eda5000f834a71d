import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { ListGroup, SectionLabel } from "@/components/shared";
import { themedStyles } from "@/theme";

interface SettingsSectionProps {
  title: string;
  footer?: string;
  children: ReactNode;
}

export function SettingsSection({ title, footer, children }: SettingsSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.inset}>
        <SectionLabel label={title} />
      </View>
      <ListGroup>{children}</ListGroup>
      {footer !== undefined && (
        <Text variant="meta" tone="quiet" style={styles.inset}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  section: { gap: space.sm, paddingVertical: space.xs },
  inset: { paddingHorizontal: space.lg },
}));
