import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { BUTTON_HEIGHT, GAP, GUTTER, MIN_TARGET_SIZE, SMALL_GAP } from "../../constants/spacing";
import { useTimer } from "../../contexts/GameContext";
import { useColors } from "../../contexts/ThemeContext";
import type { TimerAction } from "../../domain/timer";
import { useHaptics } from "../../hooks/useHaptics";
import { useRemainingSeconds } from "../../hooks/useRemainingSeconds";
import { useTimerDispatch } from "../../hooks/useTimerDispatch";
import { GradientCard } from "../card/GradientCard";
import { FixedText } from "../text/FixedText";
import { TimerButton } from "./TimerButton";
import { DIGITS_WIDTH_RATIO, TimerDigits } from "./TimerDigits";
import { TimerPulse } from "./TimerPulse";

const ROW_BUTTON_WIDTH = 104;
const CAPTION_HEIGHT = 16;

type TimerBarProps = {
  /** "row" puts the button beside the digits, and "column" below them. */
  direction: "row" | "column";
  width: number;
  maxTileSize?: number;
  title?: string;
  style?: StyleProp<ViewStyle>;
};

/** The open game's timer. The game's timer must be on. */
export function TimerBar({
  direction,
  width,
  maxTileSize = MIN_TARGET_SIZE,
  title,
  style,
}: TimerBarProps): ReactNode {
  const colors = useColors();
  const timer = useTimer();
  const seconds = useRemainingSeconds(timer);
  const dispatchTimer = useTimerDispatch();
  const triggerHaptic = useHaptics();

  const isRow = direction === "row";
  const reservedWidth = isRow ? 2 * GAP + SMALL_GAP + ROW_BUTTON_WIDTH : 2 * GUTTER;
  const tileSize = Math.min(maxTileSize, Math.floor((width - reservedWidth) / DIGITS_WIDTH_RATIO));
  const progressWidth = (width * seconds * 1000) / timer.durationMs;
  const expiredAtMs = timer.status === "expired" ? timer.expiredAtMs : null;

  function handleAction(action: TimerAction): void {
    triggerHaptic("keyPress");
    void dispatchTimer(action);
  }

  return (
    <GradientCard
      gradient={timer.status === "expired" ? colors.timerExpiredGradient : colors.timerGradient}
      style={[styles[direction], style]}
    >
      {expiredAtMs !== null && <TimerPulse expiredAtMs={expiredAtMs} />}
      {title !== undefined && (
        <FixedText variant="title" color="timerForeground">
          {title}
        </FixedText>
      )}
      <View
        style={[styles.time, { minHeight: Math.max(tileSize, MIN_TARGET_SIZE) + CAPTION_HEIGHT }]}
      >
        <TimerDigits seconds={seconds} tileSize={tileSize} onReset={() => handleAction("reset")} />
        {timer.status === "paused" && (
          <FixedText aria-hidden variant="footnote" color="timerForeground" isCentered>
            Double-tap to reset
          </FixedText>
        )}
      </View>
      <TimerButton
        status={timer.status}
        onAction={handleAction}
        style={isRow ? styles.rowButton : styles.columnButton}
      />
      <View
        style={[styles.progress, { width: progressWidth, backgroundColor: colors.timerProgress }]}
      />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: SMALL_GAP,
    paddingVertical: 6,
  },
  column: { gap: SMALL_GAP, padding: GUTTER, paddingBottom: GUTTER + SMALL_GAP },
  time: { justifyContent: "center" },
  rowButton: { width: ROW_BUTTON_WIDTH },
  columnButton: { width: 190, minHeight: BUTTON_HEIGHT },
  progress: { position: "absolute", bottom: 0, left: 0, height: 4 },
});
