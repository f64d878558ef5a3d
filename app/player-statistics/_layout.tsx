import { type ReactNode, useCallback } from "react";

import { ScreenStack } from "../../components/screen/ScreenStack";
import { PendingScreen } from "../../components/status/PendingScreen";
import { type Statistics, StatisticsContext } from "../../contexts/StatisticsContext";
import { useStores } from "../../contexts/StoresContext";
import { getPlayerStatistics } from "../../domain/playerStatistics";
import { useAsyncResult } from "../../hooks/useAsyncResult";
import { useRefocusEffect } from "../../hooks/useRefocusEffect";

export const unstable_settings = { anchor: "index" };

export default function PlayerStatisticsLayout(): ReactNode {
  const { gameStore } = useStores();
  const result = useAsyncResult(
    useCallback(async (): Promise<Statistics> => {
      const games = await gameStore.listFinishedGames();
      return { finishedGameCount: games.length, players: getPlayerStatistics(games) };
    }, [gameStore]),
  );
  // A game opened from a player's page can be renamed or reopened.
  useRefocusEffect(result.reload);

  if (result.status !== "ready") {
    return (
      <PendingScreen
        title="Player records"
        failureTitle="Couldn’t load the records"
        result={result}
      />
    );
  }
  return (
    <StatisticsContext value={result.value}>
      <ScreenStack />
    </StatisticsContext>
  );
}
