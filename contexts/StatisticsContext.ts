import { createContext } from "react";

import type { PlayerStatistics } from "../domain/playerStatistics";
import { useRequiredContext } from "../hooks/useRequiredContext";

export type Statistics = { finishedGameCount: number; players: PlayerStatistics[] };

export const StatisticsContext = createContext<Statistics | null>(null);

export function useStatistics(): Statistics {
  return useRequiredContext(StatisticsContext, "StatisticsContext");
}
