import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CONTROL_RADIUS } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import type { PlayTile } from "../../domain/play";
import { Touchable } from "../button/Touchable";
import { FixedText } from "../text/FixedText";
import { PREMIUM_STYLES, PREMIUMS } from "./premiumStyles";

type TileMarkPickerProps = { tile: PlayTile; onChange: (tile: PlayTile) => void };

/** Toggles at most one premium, and independently the blank, of the selected tile. */
export function TileMarkPicker({ tile, onChange }: TileMarkPickerProps): ReactNode {
  return (
    <View style={styles.row}>
      {PREMIUMS.map((premium) => {
        const { label, accessibleName } = PREMIUM_STYLES[premium];
        const isChecked = tile.premium === premium;
        return (
          <MarkToggle
            key={premium}
            label={label}
            accessibleName={`${label}, ${accessibleName}`}
            isChecked={isChecked}
            onPress={() => onChange({ ...tile, premium: isChecked ? null : premium })}
          />
        );
      })}
      <MarkToggle
        label="Blank"
        accessibleName="Blank"
        isChecked={tile.isBlank}
        onPress={() => onChange({ ...tile, isBlank: !tile.isBlank })}
      />
    </View>
  );
}

type MarkToggleProps = {
  label: string;
  accessibleName: string;
  isChecked: boolean;
  onPress: () => void;
};

function MarkToggle({ label, isChecked, ...touchableProps }: MarkToggleProps): ReactNode {
  const colors = useColors();
  const backgroundColor = isChecked ? colors.textPrimary : colors.screenBackground;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      style={[styles.toggle, { backgroundColor }]}
      {...touchableProps}
    >
      <FixedText
        variant="caption"
        weight="semibold"
        color={isChecked ? "cardBackground" : "textPrimary"}
      >
        {label}
      </FixedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 5 },
  toggle: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: CONTROL_RADIUS },
});
