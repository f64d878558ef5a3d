import { type RefObject, useCallback, useRef, useState } from "react";
import type { ScrollView, ScrollViewProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

type ScrollControls = {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /**
   * Scrolls the least distance that shows the content between the offsets `top` and `bottom`. `top`
   * has priority when the range does not fit. The function changes with the viewport's height.
   */
  scrollToRange: (top: number, bottom: number) => void;
};

export function useScrollToRange(): ScrollControls {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isMotionReduced = useReducedMotion();

  const scrollToRange = useCallback(
    (top: number, bottom: number) => {
      const offset = Math.min(top, Math.max(offsetRef.current, bottom - viewportHeight));
      const distance = Math.abs(offset - offsetRef.current);
      if (viewportHeight > 0 && distance > 0) {
        const animated = !isMotionReduced && distance < viewportHeight / 2;
        scrollViewRef.current?.scrollTo({ y: Math.max(0, offset), animated });
      }
    },
    [viewportHeight, isMotionReduced],
  );

  return {
    scrollToRange,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
      onScroll: (event) => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      },
    },
  };
}
