import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { Animated, Easing, Modal, Platform, Pressable, StyleSheet } from "react-native";

import { useReducedMotion } from "@/stores/motionStore";
import { themedStyles } from "@/theme";

const OPEN_MS = 240;
const CLOSE_MS = 160;

export interface OverlayProps {
  visible: boolean;
  title: string;
  /** The user asked to leave: by the scrim, Escape or Android's Back. */
  onClose: () => void;
  /** The overlay has left the screen. */
  onClosed?: () => void;
}

interface Content {
  /** `presence` runs from 0 (gone) to 1 (shown). */
  children: (presence: Animated.Value) => ReactNode;
}

/** The scrim and modal behavior under sheets and dialogs. */
export function Overlay({
  visible,
  title,
  onClose,
  onClosed,
  children,
}: OverlayProps & Content): ReactElement | null {
  const styles = useStyles();
  const reducesMotion = useReducedMotion();
  const [presence] = useState(() => new Animated.Value(0));
  const [isMounted, setMounted] = useState(visible);
  if (visible && !isMounted) setMounted(true);

  const finishClosing = useEffectEvent(() => {
    setMounted(false);
    onClosed?.();
  });

  useEffect(() => {
    if (!isMounted) return;
    const duration = visible ? OPEN_MS : CLOSE_MS;
    const animation = Animated.timing(presence, {
      toValue: visible ? 1 : 0,
      duration: reducesMotion ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    });
    animation.start(({ finished }) => {
      if (finished && !visible) finishClosing();
    });
    return () => animation.stop();
  }, [isMounted, presence, reducesMotion, visible]);

  if (!isMounted) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.scrim, { opacity: presence }]}
      >
        <Pressable tabIndex={-1} onPress={onClose} style={styles.outside} />
      </Animated.View>
      {children(presence)}
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  outside: { flex: 1, outlineStyle: "solid", outlineWidth: 0 },
}));
