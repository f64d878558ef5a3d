import { type ReactNode, useRef } from "react";
import { View } from "react-native";

import { GUTTER } from "../../constants/spacing";
import { useScrollTarget } from "../../contexts/ScrollTargetContext";

/** Scrolls `children` into view in the enclosing `ScrollColumn` when they appear. */
export function ScrollIntoView({ children }: { children: ReactNode }): ReactNode {
  const viewRef = useRef<View>(null);
  useScrollTarget(viewRef, true, GUTTER);
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
