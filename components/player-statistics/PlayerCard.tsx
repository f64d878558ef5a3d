import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { CARD_RADIUS, GAP, GUTTER } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import type { PlayerStatistics } from "../../domain/playerStatistics";
import {
  describeWins,
  getScoreStatistics,
  formatStatistics,
} from "../../domain/playerStatisticsText";
import { Touchable } from "../button/Touchable";
import { StatisticGrid } from "./StatisticGrid";
import { WinRate } from "./WinRate";

export function PlayerCard({ player }: { player: PlayerStatistics }): ReactNode {
  const { cardBackground } = useColors();
  const statistics = getScoreStatistics(player);
  return (
    <Touchable
      accessibleName={`${player.name}, ${describeWins(player)}, ${formatStatistics(statistics)}`}
      onPress={() => router.navigate(`/player-statistics/${player.id}`)}
      style={[styles.card, { backgroundColor: cardBackground }]}
    >
      <WinRate name={player.name} outcomes={player} />
      <StatisticGrid statistics={statistics} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP, padding: GUTTER, borderRadius: CARD_RADIUS },
});
