import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Line, Text } from "react-native-svg";

import { FONT_FAMILIES } from "../../constants/typography";
import { useColors } from "../../contexts/ThemeContext";
import { formatPoints } from "../../domain/numbers";
import type { TotalsChartData } from "../../domain/totalsChart";
import { SeatLine } from "./SeatLine";

const LABEL_FONT_SIZE = 12;
const LABEL_DIGIT_WIDTH = 7;
const PLOT_MARGIN = 8;
const TURN_AXIS_HEIGHT = 24;

type TotalsPlotProps = { data: TotalsChartData; width: number; height: number };

export function TotalsPlot({ data, width, height }: TotalsPlotProps): ReactNode {
  const colors = useColors();
  const { series, stepCount, minTotal, maxTotal, totalTicks, turnTicks } = data;
  const labelLength = Math.max(...totalTicks.map((total) => formatPoints(total).length));
  const left = labelLength * LABEL_DIGIT_WIDTH + PLOT_MARGIN;
  const right = width - PLOT_MARGIN;
  const bottom = height - TURN_AXIS_HEIGHT;
  const labelProps = {
    fill: colors.textMuted,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: LABEL_FONT_SIZE,
  };

  function getX(step: number): number {
    return left + ((right - left) * step) / stepCount;
  }

  function getY(total: number): number {
    return bottom - ((bottom - PLOT_MARGIN) * (total - minTotal)) / (maxTotal - minTotal);
  }

  return (
    <Svg width={width} height={height} style={styles.plot}>
      {totalTicks.map((total) => (
        <G key={total}>
          <Line x1={left} x2={right} y1={getY(total)} y2={getY(total)} stroke={colors.divider} />
          <Text x={left - PLOT_MARGIN} y={getY(total) + 4} textAnchor="end" {...labelProps}>
            {formatPoints(total)}
          </Text>
        </G>
      ))}
      {turnTicks.map((turn) => (
        <Text key={turn} x={getX(turn)} y={height - 6} textAnchor="middle" {...labelProps}>
          {turn}
        </Text>
      ))}
      {series.map((totals, seat) => {
        const points = totals.map((total, step) => ({ x: getX(step), y: getY(total) }));
        const lastPoint = points[points.length - 1];
        return (
          <G key={seat}>
            <SeatLine seat={seat} points={points} />
            <Circle cx={lastPoint.x} cy={lastPoint.y} r={4} fill={colors.seatColors[seat]} />
          </G>
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  // The plot is sized from its parent, so it must not affect the parent's layout.
  plot: { position: "absolute" },
});
