import { type ReactNode, useState } from "react";
import { type LayoutRectangle, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { GUTTER, SMALL_GAP } from "../../constants/spacing";
import { useGame } from "../../contexts/GameContext";
import { getTotalsChartData } from "../../domain/totalsChart";
import { Card } from "../card/Card";
import { AppText } from "../text/AppText";
import { FixedText } from "../text/FixedText";
import { SeatLine } from "./SeatLine";
import { TotalsPlot } from "./TotalsPlot";

const LEGEND_LINE_POINTS = [
  { x: 2, y: 4 },
  { x: 24, y: 4 },
];

/** The open game's totals by turn. The card grows to fill its parent's height. */
export function TotalsChart({ minPlotHeight = 0 }: { minPlotHeight?: number }): ReactNode {
  const game = useGame();
  const [plotLayout, setPlotLayout] = useState<LayoutRectangle | null>(null);
  const data = getTotalsChartData(game);

  return (
    <Card accessible role="img" aria-label={data.description} style={styles.card}>
      <FixedText variant="sectionLabel" color="textMuted">
        Totals by turn
      </FixedText>
      <View
        style={[styles.plot, { minHeight: minPlotHeight }]}
        onLayout={(event) => setPlotLayout(event.nativeEvent.layout)}
      >
        {data.stepCount === 0 && (
          <AppText color="textMuted" isCentered>
            No scores yet
          </AppText>
        )}
        {data.stepCount > 0 && plotLayout && (
          <TotalsPlot data={data} width={plotLayout.width} height={plotLayout.height} />
        )}
      </View>
      <View style={styles.legend}>
        {game.players.map(({ name }, seat) => (
          <View key={seat} style={styles.legendItem}>
            <Svg width={26} height={8}>
              <SeatLine seat={seat} points={LEGEND_LINE_POINTS} />
            </Svg>
            <FixedText variant="caption" color="textMuted" style={styles.legendName}>
              {name}
            </FixedText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SMALL_GAP },
  plot: { flexGrow: 1, justifyContent: "center" },
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: GUTTER },
  legendItem: { flexDirection: "row", alignItems: "center", gap: 4 },
  legendName: { maxWidth: 88 },
});
