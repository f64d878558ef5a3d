import { router, useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { ButtonPair } from "../../../components/button/ButtonPair";
import { StandingsList } from "../../../components/results/StandingsList";
import { WinnerBanner } from "../../../components/results/WinnerBanner";
import { Screen } from "../../../components/screen/Screen";
import { ScreenHeader } from "../../../components/screen/ScreenHeader";
import { TransitionGuard } from "../../../components/screen/TransitionGuard";
import { ShareHeaderButton } from "../../../components/share/ShareHeaderButton";
import { TotalsChart } from "../../../components/totals-chart/TotalsChart";
import { GAP } from "../../../constants/spacing";
import { useGame } from "../../../contexts/GameContext";
import { summarizeGame } from "../../../domain/gameSummary";
import { describeGameStatus, getDisplayTitle } from "../../../domain/gameText";

export default function ResultsScreen(): ReactNode {
  const game = useGame();
  if (game.status !== "finished") {
    return <ScoreboardRedirect gameId={game.id} />;
  }
  return (
    <Screen>
      <ScreenHeader title={getDisplayTitle(game)} subtitle={describeGameStatus(game, false)}>
        <ShareHeaderButton gameId={game.id} />
      </ScreenHeader>
      <ScrollView contentContainerStyle={styles.content}>
        <WinnerBanner summary={summarizeGame(game)} />
        <StandingsList game={game} />
        <TotalsChart minPlotHeight={170} />
      </ScrollView>
      <TransitionGuard>
        <ButtonPair
          secondary={{ label: "Scoreboard", onPress: () => router.dismissTo(`/game/${game.id}`) }}
          primary={{
            label: "Rematch",
            onPress: () => router.replace(`/new-game?rematchGameId=${game.id}`),
          }}
        />
      </TransitionGuard>
    </Screen>
  );
}

/** `Redirect` would replace this route with a second Scoreboard, above the one in the stack. */
function ScoreboardRedirect({ gameId }: { gameId: string }): null {
  useFocusEffect(useCallback(() => router.dismissTo(`/game/${gameId}`), [gameId]));
  return null;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP },
});
