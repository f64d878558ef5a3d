import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Game } from "../../domain/game";
import { summarizeGame } from "../../domain/gameSummary";
import { describeEntryStatistics, describeTotal } from "../../domain/gameText";
import { getStandings, sortByRank } from "../../domain/standings";
import { RowGroup } from "../card/RowGroup";
import { PlayerTile } from "../letter-tile/PlayerTile";
import { rowStyles } from "../list-row/rowStyles";
import { AnimatedTotal } from "../text/AnimatedTotal";
import { AppText } from "../text/AppText";
import { FixedText } from "../text/FixedText";

const NO_BREAK_SPACE = "\u00A0";

export function StandingsList({ game }: { game: Game }): ReactNode {
  return (
    <RowGroup>
      {sortByRank(getStandings(summarizeGame(game))).map((standing) => {
        const { seat, name, rank } = standing;
        const entriesText = describeEntryStatistics(game, seat);
        return (
          <View
            key={seat}
            accessible
            aria-label={`${describeTotal(standing)}, rank ${rank}, ${entriesText}`}
            style={[rowStyles.row, styles.row]}
          >
            <FixedText color="textMuted">{rank}</FixedText>
            <PlayerTile name={name} seat={seat} />
            <View style={rowStyles.label}>
              <AppText weight="semibold" numberOfLines={1}>
                {name}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {entriesText.replace("Average ", `Average${NO_BREAK_SPACE}`)}
              </AppText>
            </View>
            <AnimatedTotal standing={standing} availableWidth={72} maxFontSize={26} />
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 10, paddingVertical: 10 },
});
