import type { ReactNode } from "react";
import { Polyline } from "react-native-svg";

import { useColors } from "../../contexts/ThemeContext";

/** Solid, dashed, dotted and dash-dot, so that no line is identified by its color alone. */
const DASH_PATTERNS = [undefined, [7, 6], [0.5, 5], [9, 5, 0.5, 5]];

type SeatLineProps = { seat: number; points: { x: number; y: number }[] };

export function SeatLine({ seat, points }: SeatLineProps): ReactNode {
  const { seatColors } = useColors();
  return (
    <Polyline
      points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
      fill="none"
      stroke={seatColors[seat]}
      strokeWidth={2.5}
      strokeDasharray={DASH_PATTERNS[seat]}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
