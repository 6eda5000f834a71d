import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { themedStyles } from "@/theme";

import { Picture, type PictureName } from "./Picture";

interface EmptyStateProps {
  picture: PictureName;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ picture, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <Picture name={picture} />
      <Text role="heading" aria-level={2} variant="heading" centered style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="small" tone="secondary" centered>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  block: {
    alignItems: "center",
    alignSelf: "center",
    gap: space.sm,
    width: "100%",
    maxWidth: size.dialog,
    paddingHorizontal: space.xxl,
    paddingVertical: space.xxxl,
  },
  title: { marginTop: space.md },
  actions: { alignSelf: "stretch", gap: space.sm, marginTop: space.md },
}));
