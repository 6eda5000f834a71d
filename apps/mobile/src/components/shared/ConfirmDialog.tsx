import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Animated, ScrollView } from "react-native";

import { Button, Text } from "@/components/primitives";
import { themedStyles } from "@/theme";

import { Overlay, type OverlayProps } from "./Overlay";

interface ConfirmDialogProps extends OverlayProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  onConfirm,
  ...overlay
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation("common");
  const styles = useStyles();
  return (
    <Overlay {...overlay}>
      {(presence) => (
        <Animated.View
          onAccessibilityEscape={overlay.onClose}
          style={[styles.dialog, { opacity: presence }]}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant="heading">
              {overlay.title}
            </Text>
            <Text tone="secondary" style={styles.message}>
              {message}
            </Text>
            <Button
              label={confirmLabel}
              kind={destructive ? "destructive" : "primary"}
              loading={loading}
              onPress={onConfirm}
            />
            <Button label={cancelLabel ?? t("cancel")} kind="plain" onPress={overlay.onClose} />
          </ScrollView>
        </Animated.View>
      )}
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  dialog: {
    width: "86%",
    maxWidth: size.dialog,
    maxHeight: "86%",
    margin: "auto",
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  content: { gap: space.sm, padding: space.xxl, paddingBottom: space.md },
  message: { marginBottom: space.md },
}));
