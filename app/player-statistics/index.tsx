import type { ReactNode } from "react";

import { CardList } from "../../components/card/CardList";
import { PlayerCard } from "../../components/player-statistics/PlayerCard";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { StatusMessage } from "../../components/status/StatusMessage";
import { useStatistics } from "../../contexts/StatisticsContext";
import { formatCount } from "../../domain/numbers";

export default function PlayerListScreen(): ReactNode {
  const { finishedGameCount, players } = useStatistics();
  const hasPlayers = players.length > 0;
  return (
    <Screen>
      <ScreenHeader
        title="Player records"
        subtitle={
          hasPlayers ? `From ${formatCount(finishedGameCount, "finished game")}` : undefined
        }
      />
      {hasPlayers ? (
        <CardList
          items={players}
          getKey={(player) => player.id}
          renderCard={(player) => <PlayerCard player={player} />}
        />
      ) : (
        <StatusMessage
          tileWord="best"
          title="No records yet"
          description="Finish a game with named players, and their wins and best scores appear here."
        />
      )}
    </Screen>
  );
}
