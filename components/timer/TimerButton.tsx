import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { BUTTON_HEIGHT, SMALL_GAP } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import type { Timer, TimerAction } from "../../domain/timer";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { FixedText } from "../text/FixedText";

const BUTTONS_BY_STATUS = {
  idle: { action: "start", label: "Start" },
  paused: { action: "start", label: "Start" },
  running: { action: "pause", label: "Pause" },
  expired: { action: "reset", label: "Reset" },
} as const;

type TimerButtonProps = {
  status: Timer["status"];
  onAction: (action: TimerAction) => void;
  style: StyleProp<ViewStyle>;
};

export function TimerButton({ status, onAction, style }: TimerButtonProps): ReactNode {
  const colors = useColors();
  const { action, label } = BUTTONS_BY_STATUS[status];
  return (
    <Touchable
      accessibleName={`${label} timer`}
      onPress={() => onAction(action)}
      style={[styles.button, { backgroundColor: colors.timerForeground }, style]}
    >
      <Icon name={action} color={colors.tileLabel} size={20} />
      <FixedText weight="semibold" color="tileLabel">
        {label}
      </FixedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: SMALL_GAP,
    borderRadius: BUTTON_HEIGHT / 2,
  },
});
