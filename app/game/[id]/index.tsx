import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { StandingsList } from "../../../components/results/StandingsList";
import { ScoreGrid } from "../../../components/score-grid/ScoreGrid";
import { GameFooter } from "../../../components/scoreboard/GameFooter";
import { ScoreboardHeader } from "../../../components/scoreboard/ScoreboardHeader";
import { Screen } from "../../../components/screen/Screen";
import { SplitView } from "../../../components/screen/SplitView";
import { TimerBar } from "../../../components/timer/TimerBar";
import { TotalsChart } from "../../../components/totals-chart/TotalsChart";
import { GAP } from "../../../constants/spacing";
import { useGame, useGameState, useIsTimerExpired } from "../../../contexts/GameContext";
import { hasTimer } from "../../../domain/game";
import { describeActivePlayer } from "../../../domain/gameText";
import { useWindowLayout } from "../../../hooks/useWindowLayout";

const SIDE_PANE_RATIO = 0.38;
const MAX_SIDE_PANE_WIDTH = 400;
const MIN_HEIGHT_FOR_STANDINGS = 1050;

export default function ScoreboardScreen(): ReactNode {
  const { isWide, contentWidth } = useWindowLayout();
  const showsTimer = useGameState((state) => hasTimer(state.activeGame.game));
  return (
    <Screen isFullWidth>
      <ScoreboardHeader />
      {isWide ? (
        <WideScoreboard />
      ) : (
        <>
          {showsTimer && <TimerBar direction="row" width={contentWidth} />}
          <ScoreGrid width={contentWidth} />
          <GameFooter />
        </>
      )}
    </Screen>
  );
}

function WideScoreboard(): ReactNode {
  const { isShort, hasLargeText, contentWidth, contentHeight } = useWindowLayout();
  const game = useGame();
  const isTimerExpired = useIsTimerExpired();
  const sidePaneWidth = Math.min(MAX_SIDE_PANE_WIDTH, Math.round(contentWidth * SIDE_PANE_RATIO));
  const showsChart = !isShort || !hasTimer(game);
  const showsStandings = contentHeight >= MIN_HEIGHT_FOR_STANDINGS && !hasLargeText;

  return (
    <SplitView
      mainPane={<ScoreGrid width={contentWidth - GAP - sidePaneWidth} />}
      sidePaneWidth={sidePaneWidth}
    >
      {hasTimer(game) && (
        <TimerBar
          direction="column"
          width={sidePaneWidth}
          maxTileSize={isShort ? 56 : 72}
          title={isShort ? undefined : describeActivePlayer(game, isTimerExpired)}
          style={!showsChart && styles.flexible}
        />
      )}
      {showsStandings && <StandingsList game={game} />}
      {showsChart && <TotalsChart />}
      <GameFooter />
    </SplitView>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
