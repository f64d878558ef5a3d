import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";

import { LONG_ANIMATION_MS } from "../../constants/motion";
import { GUTTER, SMALL_GAP } from "../../constants/spacing";
import type { GameSummary } from "../../domain/gameSummary";
import { describeWinners } from "../../domain/gameText";
import { getTilePoints } from "../../domain/letters";
import { getStandings } from "../../domain/standings";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { GradientCard } from "../card/GradientCard";
import { LetterTile } from "../letter-tile/LetterTile";
import { AppText } from "../text/AppText";

const TILE_DELAY_MS = 50;
const MAX_DISPLAY_TEXT_LENGTH = 32;

export function WinnerBanner({ summary }: { summary: GameSummary }): ReactNode {
  const isTie = getStandings(summary).filter(({ isLeader }) => isLeader).length > 1;
  const letters = (isTie ? "TIE" : "WINNER").split("");
  const text = describeWinners(summary);
  useAnnouncement(text);

  return (
    <GradientCard style={styles.banner}>
      <View style={styles.tiles}>
        {letters.map((letter, index) => (
          <Animated.View
            key={index}
            entering={FadeInUp.duration(LONG_ANIMATION_MS).delay(index * TILE_DELAY_MS)}
          >
            <LetterTile label={letter} points={getTilePoints(letter)} size={40} />
          </Animated.View>
        ))}
      </View>
      <AppText
        role="heading"
        variant={text.length > MAX_DISPLAY_TEXT_LENGTH ? "title" : "display"}
        color="timerForeground"
        isCentered
      >
        {text}
      </AppText>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: "stretch", gap: SMALL_GAP, paddingTop: GUTTER + 2 },
  tiles: { flexDirection: "row", justifyContent: "center", gap: 4 },
});
