import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { SHORT_ANIMATION_MS } from "../../constants/motion";
import { useColors } from "../../contexts/ThemeContext";
import { Touchable } from "../button/Touchable";
import { AppText } from "../text/AppText";
import { rowStyles } from "./rowStyles";

const THUMB_SIZE = 26;
const THUMB_OFFSET = 20;

type SwitchRowProps = {
  label: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, so its label is part of the touch target. */
export function SwitchRow({ label, caption, value, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const trackColor = value ? colors.successText : colors.switchTrack;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: SHORT_ANIMATION_MS }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      accessibleName={label}
      accessibilityHint={caption}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <View style={rowStyles.label}>
        <AppText>{label}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        )}
      </View>
      <View style={[styles.track, { backgroundColor: trackColor }]}>
        <Animated.View
          style={[styles.thumb, { backgroundColor: colors.switchThumb }, thumbStyle]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, paddingRight: THUMB_OFFSET + 2, borderRadius: THUMB_SIZE },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});
