import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "../../contexts/ThemeContext";
import type { Cell } from "../../domain/game";
import { describeGridCell, type GridCell } from "../../domain/gridRows";
import { formatPoints } from "../../domain/numbers";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { FittedNumber } from "../text/FittedNumber";
import { FixedText } from "../text/FixedText";
import { gridStyles } from "./gridStyles";

const OUTLINE_INSET = 4;

type ScoreCellProps = { cell: GridCell; width: number; onPress: (cell: Cell) => void };

export function ScoreCell({ cell, width, onPress }: ScoreCellProps): ReactNode {
  const colors = useColors();
  const { turn, seat, points, word, isFocused, isSkipped, isUnsaved } = cell;
  const seatColor = colors.seatColors[seat];
  const caption = isUnsaved ? "Unsaved" : word?.toUpperCase();

  return (
    <Touchable
      accessibleName={describeGridCell(cell)}
      onPress={() => onPress({ turn, seat })}
      style={gridStyles.seatColumn}
      pressedStyle={{ backgroundColor: colors.divider }}
    >
      {isFocused && (
        <View
          style={[
            styles.outline,
            { borderColor: seatColor, backgroundColor: colors.cardBackground },
          ]}
        />
      )}
      {isSkipped && (
        <View style={[styles.outline, styles.dashed, { borderColor: colors.textMuted }]} />
      )}
      {isFocused && points === null && <Icon name="add" color={seatColor} size={20} />}
      {points !== null && (
        <FittedNumber
          text={formatPoints(points)}
          availableWidth={width - 2 * OUTLINE_INSET}
          maxFontSize={caption ? 18 : 20}
          weight="regular"
          color={isUnsaved ? colors.errorText : colors.textPrimary}
        />
      )}
      {caption !== undefined && (
        <FixedText color={isUnsaved ? "errorText" : "textMuted"} style={styles.caption}>
          {caption}
        </FixedText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  outline: { position: "absolute", inset: OUTLINE_INSET, borderWidth: 2, borderRadius: 10 },
  dashed: { borderWidth: 1, borderStyle: "dashed", opacity: 0.55 },
  caption: { fontSize: 11, lineHeight: 14 },
});
