import { type ReactNode, useEffect, useRef } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { LONG_ANIMATION_MS } from "../../constants/motion";
import { useColors } from "../../contexts/ThemeContext";
import { formatPoints } from "../../domain/numbers";
import type { Standing } from "../../domain/standings";
import { FittedNumber } from "./FittedNumber";

const PEAK_SCALE = 1.18;
const TIMING = { duration: LONG_ANIMATION_MS / 2 };

type AnimatedTotalProps = { standing: Standing; availableWidth: number; maxFontSize: number };

/** A total in its seat's color. It scales up briefly when it changes, unless motion is reduced. */
export function AnimatedTotal({
  standing: { seat, total },
  ...sizeProps
}: AnimatedTotalProps): ReactNode {
  const { seatColors } = useColors();
  const scale = useSharedValue(1);
  const previousTotalRef = useRef(total);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (total !== previousTotalRef.current) {
      previousTotalRef.current = total;
      scale.set(withSequence(withTiming(PEAK_SCALE, TIMING), withTiming(1, TIMING)));
    }
  }, [total, scale]);

  return (
    <Animated.View style={animatedStyle}>
      <FittedNumber text={formatPoints(total)} color={seatColors[seat]} {...sizeProps} />
    </Animated.View>
  );
}
