import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TARGET_SIZE, SMALL_GAP } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { Touchable } from "../button/Touchable";
import { AppText } from "../text/AppText";

export type Segment<Value> = { value: Value; label: string; accessibleName?: string };

type SegmentedControlProps<Value> = {
  accessibleName: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  accessibleName,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const { hasLargeText } = useWindowLayout();
  return (
    <View
      role="radiogroup"
      aria-label={accessibleName}
      style={[styles.control, { backgroundColor: colors.cardBackground }]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            accessibleName={segment.accessibleName ?? segment.label}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              !hasLargeText && styles.equalWidth,
              isSelected && { backgroundColor: colors.textPrimary },
            ]}
          >
            <AppText
              weight={isSelected ? "semibold" : "regular"}
              color={isSelected ? "cardBackground" : "textMuted"}
              numberOfLines={1}
              style={styles.label}
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 3,
    borderRadius: MIN_TARGET_SIZE / 2 + 3,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SMALL_GAP / 2,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  equalWidth: { flexBasis: 0 },
  label: { fontSize: 16 },
});
