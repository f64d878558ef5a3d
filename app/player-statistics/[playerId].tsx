import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Card } from "../../components/card/Card";
import { Divider } from "../../components/card/Divider";
import { Section } from "../../components/card/Section";
import { GameCard } from "../../components/game-list/GameCard";
import { OpponentList } from "../../components/player-statistics/OpponentList";
import { StatisticGrid } from "../../components/player-statistics/StatisticGrid";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { ScrollColumn } from "../../components/scroll-column/ScrollColumn";
import { StatusMessage } from "../../components/status/StatusMessage";
import { useStatistics } from "../../contexts/StatisticsContext";
import {
  describeWins,
  getOutcomeStatistics,
  getScoreStatistics,
  formatStatistics,
} from "../../domain/playerStatisticsText";
import { useCurrentTime } from "../../hooks/useCurrentTime";

export default function PlayerScreen(): ReactNode {
  const { playerId } = useLocalSearchParams<{ playerId: string }>();
  const player = useStatistics().players.find(({ id }) => id === playerId);
  const currentTime = useCurrentTime();

  if (player === undefined) {
    return (
      <Screen>
        <ScreenHeader title="Player records" />
        <StatusMessage tileWord="none" title="This player has no finished games" />
      </Screen>
    );
  }

  const outcomeStatistics = getOutcomeStatistics(player);
  const scoreStatistics = getScoreStatistics(player);
  return (
    <Screen>
      <ScreenHeader title={player.name} subtitle={describeWins(player)} />
      <ScrollColumn>
        <Card accessible aria-label={formatStatistics([...outcomeStatistics, ...scoreStatistics])}>
          <StatisticGrid statistics={outcomeStatistics} />
          <Divider />
          <StatisticGrid statistics={scoreStatistics} />
        </Card>
        <OpponentList player={player} />
        <Section title="Recent games">
          {player.recentGames.map((game) => (
            <GameCard
              key={game.id}
              game={game}
              currentTime={currentTime}
              onPress={() => router.navigate(`/game/${game.id}`)}
            />
          ))}
        </Section>
      </ScrollColumn>
    </Screen>
  );
}
