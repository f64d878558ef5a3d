import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { formatDuration, MAX_TIMER_SECONDS, TIMER_STEP_SECONDS } from "../../domain/timer";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { IconButton } from "../button/IconButton";
import { AppText } from "../text/AppText";
import { rowStyles } from "./rowStyles";

type TimerLengthRowProps = { label: string; seconds: number; onChange: (seconds: number) => void };

function formatTimerLength(seconds: number): string {
  return seconds === 0 ? "Off" : formatDuration(seconds);
}

export function TimerLengthRow({ label, seconds, onChange }: TimerLengthRowProps): ReactNode {
  const { announceText } = useServices();
  const { hasLargeText } = useWindowLayout();

  function setSeconds(newSeconds: number): void {
    onChange(newSeconds);
    announceText(formatTimerLength(newSeconds));
  }

  return (
    <View style={[rowStyles.row, hasLargeText && styles.stacked]}>
      <AppText style={!hasLargeText && rowStyles.label}>{label}</AppText>
      <View style={styles.stepper}>
        <IconButton
          icon="subtract"
          accessibleName="Shorter timer"
          background="screenBackground"
          disabled={seconds === 0}
          onPress={() => setSeconds(seconds - TIMER_STEP_SECONDS)}
        />
        <AppText variant="title" isCentered style={styles.value}>
          {formatTimerLength(seconds)}
        </AppText>
        <IconButton
          icon="add"
          accessibleName="Longer timer"
          background="screenBackground"
          disabled={seconds === MAX_TIMER_SECONDS}
          onPress={() => setSeconds(seconds + TIMER_STEP_SECONDS)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: "column", alignItems: "flex-start" },
  stepper: { flexDirection: "row", alignItems: "center", gap: 4 },
  value: { minWidth: 62 },
});
