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
  formatTotals,
} from "../../domain/gameText";
import { Touchable } from "../button/Touchable";
import { AppText } from "../text/AppText";
import { PlayerTotals } from "./PlayerTotals";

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
      accessibleName={[title, statusText, formatTotals(game), progressText, timeText].join(", ")}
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

const styles = StyleSheet.create({
  card: { gap: SMALL_GAP + 2, padding: GUTTER, borderRadius: CARD_RADIUS },
  header: { flexDirection: "row", alignItems: "center", gap: GAP },
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: CARD_RADIUS },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: GAP,
  },
  flexible: { flex: 1 },
});
