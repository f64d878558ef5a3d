import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_RADIUS, GAP, GUTTER, SMALL_GAP } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import { formatRelativeTime } from "../../domain/dates";
import type { GameSummary } from "../../domain/gameSummary";
import {
  describeOutcome,
  describeTurnCount,
  getDisplayTitle,
  listTotals,
} from "../../domain/gameText";
import { formatPoints } from "../../domain/numbers";
import { getStandings } from "../../domain/standings";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { Touchable } from "../button/Touchable";
import { PlayerTile } from "../letter-tile/PlayerTile";
import { AppText } from "../text/AppText";
import { FittedNumber } from "../text/FittedNumber";

const MIN_PLAYER_WIDTH = 76;
const TILE_SIZE = 30;
const TILE_GAP = 6;

type GameCardProps = Omit<ComponentProps<typeof Touchable>, "accessibleName"> & {
  game: GameSummary;
  currentTime: Date;
};

export function GameCard({ game, currentTime, ...touchableProps }: GameCardProps): ReactNode {
  const colors = useColors();
  const isFinished = game.status === "finished";
  const title = getDisplayTitle(game);
  const statusText = isFinished ? "Finished" : "In progress";
  const progressText = `${describeOutcome(game)} · ${describeTurnCount(game)}`;
  const timeText = formatRelativeTime(game.updatedAt, currentTime);
  const badgeColor = isFinished ? colors.screenBackground : colors.highlightBackground;

  return (
    <Touchable
      accessibleName={[title, statusText, listTotals(game), progressText, timeText].join(", ")}
      style={[styles.card, { backgroundColor: colors.cardBackground }]}
      pressedStyle={{ backgroundColor: colors.highlightBackground }}
      {...touchableProps}
    >
      <View style={styles.header}>
        <AppText variant="title" numberOfLines={1} style={styles.flexible}>
          {title}
        </AppText>
        <View style={[styles.badge, { backgroundColor: badgeColor }]}>
          <AppText variant="footnote" weight="semibold" color={isFinished ? "textMuted" : "accent"}>
            {statusText}
          </AppText>
        </View>
      </View>
      <PlayerTotals game={game} />
      <View style={styles.footer}>
        <AppText variant="caption" color="textMuted">
          {progressText}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {timeText}
        </AppText>
      </View>
    </Touchable>
  );
}

function PlayerTotals({ game }: { game: GameSummary }): ReactNode {
  const { textPrimary } = useColors();
  const { columnWidth, hasLargeText } = useWindowLayout();
  const innerWidth = columnWidth - 2 * GUTTER;
  const fitsOneRow = !hasLargeText && innerWidth / game.players.length >= MIN_PLAYER_WIDTH;
  const columnCount = fitsOneRow ? game.players.length : 2;
  const textWidth = innerWidth / columnCount - TILE_SIZE - 2 * TILE_GAP;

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
  card: { gap: SMALL_GAP + 2, padding: GUTTER, borderRadius: CARD_RADIUS },
  header: { flexDirection: "row", alignItems: "center", gap: GAP },
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: CARD_RADIUS },
  players: { flexDirection: "row", flexWrap: "wrap", rowGap: SMALL_GAP },
  player: { flexDirection: "row", alignItems: "center", gap: TILE_GAP, paddingRight: TILE_GAP },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: GAP,
  },
  flexible: { flex: 1 },
});
