import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GUTTER, SMALL_GAP } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import type { GameSummary } from "../../domain/gameSummary";
import { formatPoints } from "../../domain/numbers";
import { getStandings } from "../../domain/standings";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { PlayerTile } from "../letter-tile/PlayerTile";
import { AppText } from "../text/AppText";
import { FittedNumber } from "../text/FittedNumber";

const TILE_SIZE = 30;
const PLAYER_GAP = 6;
const TILE_WIDTH_WITH_GAPS = TILE_SIZE + 2 * PLAYER_GAP;
const MIN_TOTAL_WIDTH = 34;
const AVERAGE_LETTER_WIDTH = 8;
/** A name that is truncated to this many letters is still recognizable. */
const LEGIBLE_NAME_LENGTH = 8;

/** The players of a `GameCard`: in one row if their names stay legible, or else in two columns. */
export function PlayerTotals({ game }: { game: GameSummary }): ReactNode {
  const { textPrimary } = useColors();
  const { columnWidth, hasLargeText } = useWindowLayout();
  const innerWidth = columnWidth - 2 * GUTTER;
  const longestNameLength = Math.max(...game.players.map(({ name }) => name.length));
  const minTextWidth = Math.min(longestNameLength, LEGIBLE_NAME_LENGTH) * AVERAGE_LETTER_WIDTH;
  const singleRowTextWidth = innerWidth / game.players.length - TILE_WIDTH_WITH_GAPS;
  const fitsOneRow = !hasLargeText && singleRowTextWidth >= Math.max(minTextWidth, MIN_TOTAL_WIDTH);
  const columnCount = fitsOneRow ? game.players.length : 2;
  const textWidth = innerWidth / columnCount - TILE_WIDTH_WITH_GAPS;

  return (
    <View style={styles.players}>
      {getStandings(game).map(({ seat, name, total }) => (
        <View key={seat} style={[styles.player, { width: `${Math.floor(100 / columnCount)}%` }]}>
          <PlayerTile name={name} seat={seat} size={TILE_SIZE} />
          <View style={styles.flexible}>
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {name}
            </AppText>
            <FittedNumber
              text={formatPoints(total)}
              availableWidth={textWidth}
              maxFontSize={20}
              weight="semibold"
              color={textPrimary}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  players: { flexDirection: "row", flexWrap: "wrap", rowGap: SMALL_GAP },
  player: { flexDirection: "row", alignItems: "center", gap: PLAYER_GAP, paddingRight: PLAYER_GAP },
  flexible: { flex: 1 },
});
