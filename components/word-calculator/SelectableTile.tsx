import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CONTROL_RADIUS } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import { getTilePoints } from "../../domain/letters";
import type { PlayTile } from "../../domain/play";
import { Touchable } from "../button/Touchable";
import { LetterTile } from "../letter-tile/LetterTile";
import { FixedText } from "../text/FixedText";
import { PREMIUM_STYLES } from "./premiumStyles";

type SelectableTileProps = {
  tile: PlayTile;
  index: number;
  isSelected: boolean;
  onPress: () => void;
};

export function SelectableTile({
  tile,
  index,
  isSelected,
  onPress,
}: SelectableTileProps): ReactNode {
  const colors = useColors();
  const letter = tile.letter.toUpperCase();
  const premium = tile.premium && PREMIUM_STYLES[tile.premium];
  const nameParts = [letter, `tile ${index + 1}`, premium?.accessibleName, tile.isBlank && "blank"];
  const blankLabel = tile.isBlank ? "Blank" : "";

  return (
    <Touchable
      accessibleName={nameParts.filter(Boolean).join(", ")}
      aria-expanded={isSelected}
      onPress={onPress}
      style={[styles.target, isSelected && { borderColor: colors.textPrimary }]}
    >
      <View
        style={[
          styles.square,
          premium && { backgroundColor: colors.seatColors[premium.seatColorIndex] },
        ]}
      >
        <LetterTile
          label={tile.isBlank ? tile.letter : letter}
          points={tile.isBlank ? 0 : getTilePoints(letter)}
          size={42}
        />
        <FixedText
          weight="bold"
          color={premium ? "accentForeground" : "textMuted"}
          style={styles.caption}
        >
          {premium?.label ?? blankLabel}
        </FixedText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: 1, borderWidth: 2, borderColor: "transparent", borderRadius: CONTROL_RADIUS },
  square: { alignItems: "center", padding: 2, borderRadius: CONTROL_RADIUS - 3 },
  caption: { minHeight: 17, fontSize: 11, lineHeight: 17 },
});
