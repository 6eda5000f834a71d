import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Animated,
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from "react-native";

import { IconButton, Text } from "@/components/primitives";
import { themedStyles } from "@/theme";

import { Overlay, type OverlayProps } from "./Overlay";
import { useWindowInsets } from "./windowInsets";

interface SheetProps extends OverlayProps {
  children: ReactNode;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
}

export function Sheet({ children, footer, ...overlay }: SheetProps): ReactElement {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const { bottom } = useWindowInsets();
  const slide = { inputRange: [0, 1], outputRange: [useWindowDimensions().height, 0] };
  return (
    <Overlay {...overlay}>
      {(presence) => (
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Animated.View
            onAccessibilityEscape={overlay.onClose}
            style={[
              styles.sheet,
              { paddingBottom: bottom, transform: [{ translateY: presence.interpolate(slide) }] },
            ]}
          >
            <View style={styles.header}>
              <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                {overlay.title}
              </Text>
              <IconButton icon="close" tone="quiet" label={t("close")} onPress={overlay.onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      )}
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  container: { flex: 1, pointerEvents: "box-none" },
  sheet: {
    width: "100%",
    maxWidth: size.column,
    maxHeight: "88%",
    marginTop: "auto",
    alignSelf: "center",
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingLeft: space.xl,
    paddingRight: space.sm + space.xxs,
  },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.xl, paddingBottom: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingTop: space.md,
    paddingBottom: space.lg,
    borderTopWidth: size.hairline,
    borderColor: colors.hairline,
  },
}));
