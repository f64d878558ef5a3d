import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SMALL_GAP } from "../../constants/spacing";
import { useGame } from "../../contexts/GameContext";
import { useColors } from "../../contexts/ThemeContext";
import { getEntry } from "../../domain/entries";
import { type EntryDraft, getDraftValue } from "../../domain/entryDraft";
import type { Cell } from "../../domain/game";
import { summarizeGame } from "../../domain/gameSummary";
import { formatKeypadExpression } from "../../domain/keypad";
import { formatCount, formatPoints } from "../../domain/numbers";
import { getTotals } from "../../domain/standings";
import { PlayerTile } from "../letter-tile/PlayerTile";
import { AppText } from "../text/AppText";
import { ErrorText } from "../text/ErrorText";
import { FittedNumber } from "../text/FittedNumber";
import { FixedText } from "../text/FixedText";

type EntrySummaryProps = { cell: Cell; draft: EntryDraft; errorMessage: string | null };

/** The player and turn being edited, the typed value, and its effect on the total. */
export function EntrySummary({ cell, draft, errorMessage }: EntrySummaryProps): ReactNode {
  const colors = useColors();
  const game = useGame();
  const { name } = game.players[cell.seat];
  const points = getDraftValue(draft)?.points ?? null;
  const expression = draft.mode === "points" ? formatKeypadExpression(draft.keypad) : "";
  const total = getTotals(summarizeGame(game))[cell.seat];
  const newTotal = total - (getEntry(game, cell)?.points ?? 0) + (points ?? 0);
  const totalChange = newTotal === total ? "" : ` → ${formatPoints(newTotal)}`;
  const valueColor = errorMessage === null ? colors.textPrimary : colors.errorText;

  return (
    <View style={styles.summary}>
      <PlayerTile name={name} seat={cell.seat} size={40} />
      <View style={styles.details}>
        <View
          accessible
          role="heading"
          aria-label={`${name} · Turn ${cell.turn}`}
          style={styles.heading}
        >
          <FixedText variant="title">{name}</FixedText>
          <FixedText variant="title" style={styles.turn}>{`· Turn ${cell.turn}`}</FixedText>
        </View>
        <View style={styles.captions}>
          {errorMessage === null ? (
            <AppText
              variant="caption"
              color="textMuted"
            >{`Total ${formatPoints(total)}${totalChange}`}</AppText>
          ) : (
            <ErrorText>{errorMessage}</ErrorText>
          )}
          {points !== null && expression !== "" && (
            <AppText variant="caption" weight="semibold">
              {expression}
            </AppText>
          )}
        </View>
      </View>
      <View
        accessible
        aria-label={`Value, ${points === null ? "empty" : formatCount(points, "point")}`}
        style={styles.value}
      >
        <FittedNumber
          text={points === null ? expression : formatPoints(points)}
          availableWidth={100}
          maxFontSize={42}
          color={valueColor}
        />
        {points === null && draft.mode === "points" && (
          <View style={[styles.caret, { backgroundColor: colors.accent }]} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: 10 },
  value: { flexDirection: "row", alignItems: "center", minWidth: 10, minHeight: 54 },
  caret: { width: 2, height: 36, marginHorizontal: 4 },
  details: { flex: 1 },
  heading: { flexDirection: "row", gap: 5 },
  turn: { flexShrink: 0 },
  captions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SMALL_GAP,
  },
});
