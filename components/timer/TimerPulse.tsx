import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useColors } from "../../contexts/ThemeContext";
import { useDelayedFlag } from "../../hooks/useDelayedFlag";

const PULSE_DURATION_MS = 3000;
const PEAK_OPACITY = 0.5;
/** Only the opacity changes, so the pulse also runs with Reduce Motion. */
const FADE_TIMING = { duration: 375, reduceMotion: ReduceMotion.Never };

/** Pulses over its parent until three seconds after `expiredAtMs`. */
export function TimerPulse({ expiredAtMs }: { expiredAtMs: number }): ReactNode {
  const { timerProgress } = useColors();
  const [remainingMs] = useState(() => expiredAtMs + PULSE_DURATION_MS - performance.now());
  const hasEnded = useDelayedFlag(true, Math.max(0, remainingMs));
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeCount = PULSE_DURATION_MS / FADE_TIMING.duration;
    const fadeIn = withTiming(PEAK_OPACITY, FADE_TIMING);
    opacity.set(withRepeat(fadeIn, fadeCount, true, undefined, ReduceMotion.Never));
  }, [opacity]);

  if (remainingMs <= 0 || hasEnded) {
    return null;
  }
  return (
    <Animated.View
      testID="timer-pulse"
      style={[StyleSheet.absoluteFill, { backgroundColor: timerProgress }, animatedStyle]}
    />
  );
}
