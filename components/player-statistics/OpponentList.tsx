import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GUTTER } from "../../constants/spacing";
import type { PlayerStatistics } from "../../domain/playerStatistics";
import { describeWins } from "../../domain/playerStatisticsText";
import { RowGroup } from "../card/RowGroup";
import { Section } from "../card/Section";
import { AppText } from "../text/AppText";
import { WinRate } from "./WinRate";

export function OpponentList({ player }: { player: PlayerStatistics }): ReactNode {
  const opponents = [...player.opponentsById.values()].sort(
    (first, second) => second.gameCount - first.gameCount,
  );
  if (opponents.length === 0) {
    return null;
  }
  return (
    <Section title="Against each opponent">
      <RowGroup>
        {opponents.map((opponent) => (
          <View
            key={opponent.name}
            accessible
            aria-label={`Against ${opponent.name}, ${describeWins(opponent)}`}
            style={styles.row}
          >
            <WinRate name={opponent.name} label={`vs. ${opponent.name}`} outcomes={opponent} />
          </View>
        ))}
      </RowGroup>
      <AppText variant="caption" color="textMuted" isCentered>
        A win here means finishing ahead of that opponent.
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { padding: GUTTER },
});
