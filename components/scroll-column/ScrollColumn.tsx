import { type ReactNode, useEffect, useRef, useState } from "react";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { GAP } from "../../constants/spacing";
import { type ScrollTarget, ScrollTargetContext } from "../../contexts/ScrollTargetContext";
import { useScrollToRange } from "../../hooks/useScrollToRange";

type ScrollColumnProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** A scrolling column that keeps its scroll target visible, also when the keyboard shrinks it. */
export function ScrollColumn({ children, style }: ScrollColumnProps): ReactNode {
  const { scrollViewProps, scrollToRange } = useScrollToRange();
  const contentRef = useRef<View>(null);
  const [target, setTarget] = useState<ScrollTarget | null>(null);
  // Native scrolling is clamped to the content, so the effect must run again when that grows.
  const [contentHeight, setContentHeight] = useState(0);

  useEffect(() => {
    if (target && contentRef.current) {
      target.element.measureLayout(contentRef.current, (_left, top, _width, height) =>
        scrollToRange(top, Math.min(contentHeight, top + height + target.clearanceBelow)),
      );
    }
  }, [target, contentHeight, scrollToRange]);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={style}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollTargetContext value={setTarget}>{children}</ScrollTargetContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP },
});
