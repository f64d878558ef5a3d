import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SMALL_GAP } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import type { GameSummary } from "../../domain/gameSummary";
import { describeStanding, describeTotal } from "../../domain/gameText";
import { getStandings } from "../../domain/standings";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { Icon } from "../icon/Icon";
import { AnimatedTotal } from "../text/AnimatedTotal";
import { LINE_HEIGHT_RATIO } from "../text/FittedNumber";
import { FixedText } from "../text/FixedText";
import { gridStyles } from "./gridStyles";

type TotalsRowProps = { summary: GameSummary; cellWidth: number };

export function TotalsRow({ summary, cellWidth }: TotalsRowProps): ReactNode {
  const colors = useColors();
  const { isShort } = useWindowLayout();
  const fontSize = isShort ? 24 : 30;
  return (
    <View
      style={[
        gridStyles.row,
        styles.row,
        isShort && styles.shortRow,
        { borderColor: colors.textPrimary },
      ]}
    >
      <View aria-hidden style={gridStyles.labelColumn}>
        <FixedText variant="footnote" color="textMuted">
          Total
        </FixedText>
      </View>
      {getStandings(summary).map((standing) => {
        const standingText = describeStanding(summary, standing.seat);
        const nameParts = [describeTotal(standing), standingText.toLowerCase()];
        return (
          <View
            key={standing.seat}
            accessible
            aria-label={nameParts.filter(Boolean).join(", ")}
            style={[gridStyles.seatColumn, standingText !== "" && styles.topAligned]}
          >
            <View style={[styles.number, { minHeight: fontSize * LINE_HEIGHT_RATIO }]}>
              <AnimatedTotal
                standing={standing}
                availableWidth={cellWidth - SMALL_GAP}
                maxFontSize={fontSize}
              />
            </View>
            {standingText !== "" && (
              <View style={styles.standing}>
                {standing.isLeader && <Icon name="crown" color={colors.textMuted} size={14} />}
                <FixedText variant="footnote" color="textMuted" numberOfLines={2} isCentered>
                  {standingText}
                </FixedText>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 72, paddingVertical: SMALL_GAP, borderTopWidth: 2 },
  shortRow: { minHeight: 56, paddingVertical: 4 },
  topAligned: { justifyContent: "flex-start" },
  number: { justifyContent: "center" },
  standing: { flexDirection: "row", alignItems: "center", gap: 2, maxWidth: "100%" },
});
