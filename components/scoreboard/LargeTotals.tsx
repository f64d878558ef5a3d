import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_RADIUS, SMALL_GAP } from "../../constants/spacing";
import { useGame } from "../../contexts/GameContext";
import { useColors } from "../../contexts/ThemeContext";
import { summarizeGame } from "../../domain/gameSummary";
import { describeTotal } from "../../domain/gameText";
import { getStandings } from "../../domain/standings";
import { PlayerTile } from "../letter-tile/PlayerTile";
import { AnimatedTotal } from "../text/AnimatedTotal";
import { FixedText } from "../text/FixedText";

const MIN_TOTAL_FONT_SIZE = 24;

/** One card for each player. The cards fill the available height, and their text grows with it. */
export function LargeTotals({ width }: { width: number }): ReactNode {
  const colors = useColors();
  const game = useGame();
  const [height, setHeight] = useState(0);
  const cardHeight = height / game.players.length - SMALL_GAP;
  const totalFontSize = Math.max(MIN_TOTAL_FONT_SIZE, Math.min(cardHeight * 0.66, width * 0.22));
  const nameFontSize = Math.max(20, Math.round(totalFontSize * 0.36));
  const spacing = Math.round(nameFontSize / 2);

  return (
    <View style={styles.cards} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {getStandings(summarizeGame(game)).map((standing) => {
        const { seat, name } = standing;
        const isActive = game.status === "in_progress" && seat === game.activeSeat;
        const colorStyle = isActive
          ? { backgroundColor: colors.highlightBackground, borderColor: colors.seatColors[seat] }
          : { backgroundColor: colors.cardBackground, borderColor: colors.cardBackground };
        return (
          <View
            key={seat}
            accessible
            aria-label={`${describeTotal(standing)}${isActive ? ", to play" : ""}`}
            style={[styles.card, colorStyle, { gap: spacing, paddingHorizontal: spacing }]}
          >
            <PlayerTile name={name} seat={seat} size={Math.round(nameFontSize * 1.6)} />
            <FixedText
              weight="bold"
              style={[styles.name, { fontSize: nameFontSize, lineHeight: nameFontSize * 1.4 }]}
            >
              {name}
            </FixedText>
            <AnimatedTotal
              standing={standing}
              availableWidth={width * 0.42}
              maxFontSize={totalFontSize}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flex: 1, gap: SMALL_GAP },
  card: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 3,
    borderRadius: CARD_RADIUS,
  },
  name: { flex: 1 },
});
