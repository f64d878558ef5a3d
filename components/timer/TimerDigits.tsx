import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { MIN_TARGET_SIZE } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import { formatDuration } from "../../domain/timer";
import { LetterTile } from "../letter-tile/LetterTile";

/** The width of four tiles, the colon and the gaps, relative to the size of one tile. */
export const DIGITS_WIDTH_RATIO = 4.6;

const ACCESSIBILITY_ACTIONS = [{ name: "reset", label: "Reset timer" }];

type TimerDigitsProps = { seconds: number; tileSize: number; onReset: () => void };

/** Shows mm:ss on tiles. A double tap or the screen-reader action calls `onReset`. */
export function TimerDigits({ seconds, tileSize, onReset }: TimerDigitsProps): ReactNode {
  const text = formatDuration(seconds);
  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    .onStart(onReset)
    .withTestId("timer-double-tap");

  return (
    <GestureDetector gesture={doubleTapGesture}>
      <View
        accessible
        role="timer"
        aria-label={`Time remaining ${text}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onReset}
        collapsable={false}
        style={[styles.digits, { gap: tileSize * 0.1 }]}
      >
        {text
          .split("")
          .map((character, index) =>
            character === ":" ? (
              <Colon key={index} dotSize={tileSize * 0.14} />
            ) : (
              <LetterTile key={index} label={character} size={tileSize} />
            ),
          )}
      </View>
    </GestureDetector>
  );
}

function Colon({ dotSize }: { dotSize: number }): ReactNode {
  const backgroundColor = useColors().timerForeground;
  const dotStyle = { width: dotSize, height: dotSize, borderRadius: dotSize, backgroundColor };
  return (
    <View style={{ gap: dotSize }}>
      <View style={dotStyle} />
      <View style={dotStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { flexDirection: "row", alignItems: "center", minHeight: MIN_TARGET_SIZE },
});
