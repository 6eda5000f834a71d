import { type Ref, useRef } from "react";
import type { LayoutChangeEvent, ScrollView } from "react-native";

interface Reveal {
  scrollerProps: { ref: Ref<ScrollView> };
  /** The `onLayout` of a direct child, which is scrolled into view when it appears. */
  reveal: (event: LayoutChangeEvent) => void;
}

export function useReveal(): Reveal {
  const scroller = useRef<ScrollView>(null);
  return {
    scrollerProps: { ref: scroller },
    reveal: ({ nativeEvent }) => scroller.current?.scrollTo({ y: nativeEvent.layout.y }),
  };
}
