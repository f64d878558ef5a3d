import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SaveFailureNotice } from "../../../components/notice/SaveFailureNotice";
import { GameFooter } from "../../../components/scoreboard/GameFooter";
import { LargeTotals } from "../../../components/scoreboard/LargeTotals";
import { Screen } from "../../../components/screen/Screen";
import { ScreenHeader } from "../../../components/screen/ScreenHeader";
import { SplitView } from "../../../components/screen/SplitView";
import { TimerBar } from "../../../components/timer/TimerBar";
import { GAP } from "../../../constants/spacing";
import { useGame, useIsTimerExpired } from "../../../contexts/GameContext";
import { hasTimer } from "../../../domain/game";
import { summarizeGame } from "../../../domain/gameSummary";
import { describeActivePlayer, describeOutcome, describeTurnCount } from "../../../domain/gameText";
import { useWindowLayout } from "../../../hooks/useWindowLayout";

/** The maximum size of a timer tile in each layout, relative to the content height. */
const TILE_SIZE_RATIOS = { sideBySide: 0.2, stacked: 0.13, stackedShort: 0.09 };

/** The table view: the timer, the active player and the totals, legible from a distance. */
export default function FullscreenScreen(): ReactNode {
  const game = useGame();
  const isTimerExpired = useIsTimerExpired();
  const { isShort, contentWidth, contentHeight } = useWindowLayout();
  const summary = summarizeGame(game);
  const paneWidth = (contentWidth - GAP) / 2;
  const stackedTileRatio = isShort ? TILE_SIZE_RATIOS.stackedShort : TILE_SIZE_RATIOS.stacked;
  const title =
    game.status === "finished"
      ? describeOutcome(summary)
      : describeActivePlayer(game, isTimerExpired);

  return (
    <Screen isFullWidth>
      <ScreenHeader backIcon="close" title={title} subtitle={describeTurnCount(summary)} />
      {hasTimer(game) && contentWidth > contentHeight ? (
        <SplitView mainPane={<LargeTotals width={paneWidth} />} sidePaneWidth={paneWidth}>
          <TimerBar
            direction="column"
            width={paneWidth}
            maxTileSize={contentHeight * TILE_SIZE_RATIOS.sideBySide}
            style={styles.flexible}
          />
          <SaveFailureNotice />
          <GameFooter />
        </SplitView>
      ) : (
        <>
          {hasTimer(game) && (
            <TimerBar
              direction="column"
              width={contentWidth}
              maxTileSize={contentHeight * stackedTileRatio}
            />
          )}
          <LargeTotals width={contentWidth} />
          <SaveFailureNotice />
          <GameFooter />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
