import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GRID_ROW_HEIGHT, SMALL_GAP } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import type { GameSummary } from "../../domain/gameSummary";
import { formatSignedPoints } from "../../domain/numbers";
import { getAppliedAdjustments } from "../../domain/standings";
import { FittedNumber } from "../text/FittedNumber";
import { FixedText } from "../text/FixedText";
import { gridStyles } from "./gridStyles";

type AdjustmentsRowProps = { summary: GameSummary; cellWidth: number };

/** The "Tiles left" row of a game that was finished with racks. */
export function AdjustmentsRow({ summary, cellWidth }: AdjustmentsRowProps): ReactNode {
  const colors = useColors();
  const adjustments = getAppliedAdjustments(summary);
  if (adjustments === null) {
    return null;
  }
  return (
    <View
      style={[
        gridStyles.row,
        styles.row,
        { borderColor: colors.divider, backgroundColor: colors.highlightBackground },
      ]}
    >
      <View aria-hidden style={[gridStyles.labelColumn, styles.label]}>
        <FixedText variant="footnote" color="textMuted" numberOfLines={2} isCentered>
          Tiles left
        </FixedText>
      </View>
      {adjustments.map(formatSignedPoints).map((text, seat) => (
        <View
          key={seat}
          accessible
          aria-label={`${summary.players[seat].name}, tiles left, ${text}`}
          style={gridStyles.seatColumn}
        >
          <FittedNumber
            text={text}
            availableWidth={cellWidth - SMALL_GAP}
            maxFontSize={20}
            weight="regular"
            color={colors.textPrimary}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: GRID_ROW_HEIGHT, borderTopWidth: 1 },
  label: { paddingHorizontal: 4 },
});
