import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { type SharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { SHORT_ANIMATION_MS } from "../../constants/motion";
import { MIN_TARGET_SIZE } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import { Touchable } from "../button/Touchable";

const VISIBLE_HEIGHT = 22;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

type DragHandleProps = {
  dragOffset: SharedValue<number>;
  onRequestClose: () => void;
  ref: Ref<View>;
};

/** Closes the sheet on a press or a downward drag. Its target extends above the sheet's edge. */
export function DragHandle({ dragOffset, onRequestClose, ref }: DragHandleProps): ReactNode {
  const { divider } = useColors();
  const panGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onRequestClose);
      } else {
        dragOffset.set(withTiming(0, { duration: SHORT_ANIMATION_MS }));
      }
    });

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.container}>
        <Touchable ref={ref} accessibleName="Close" onPress={onRequestClose} style={styles.target}>
          <View style={[styles.indicator, { backgroundColor: divider }]} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: VISIBLE_HEIGHT - MIN_TARGET_SIZE },
  target: { alignItems: "center", justifyContent: "flex-end", paddingBottom: 9 },
  indicator: { width: 38, height: 5, borderRadius: 3 },
});
