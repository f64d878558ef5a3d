import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP, SMALL_GAP } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import type { OutcomeCounts } from "../../domain/playerStatistics";
import { describeWins } from "../../domain/playerStatisticsText";
import { PlayerTile } from "../letter-tile/PlayerTile";
import { AppText } from "../text/AppText";

type WinRateProps = { name: string; label?: string; outcomes: OutcomeCounts };

/** A player's tile and label, the win count, and a bar for the share of games won. */
export function WinRate({ name, label = name, outcomes }: WinRateProps): ReactNode {
  const colors = useColors();
  const winPercentage = (100 * outcomes.winCount) / outcomes.gameCount;
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <PlayerTile name={name} size={34} />
        <View style={styles.texts}>
          <AppText variant="title" numberOfLines={1}>
            {label}
          </AppText>
          <AppText color="textMuted">{describeWins(outcomes)}</AppText>
        </View>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.screenBackground }]}>
        <View
          style={[styles.bar, { width: `${winPercentage}%`, backgroundColor: colors.accent }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: GAP },
  header: { flexDirection: "row", alignItems: "center", gap: 10 },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SMALL_GAP,
  },
  bar: { height: 6, borderRadius: 3 },
});
