import type { ReactNode } from "react";

import { useGame, useIsTimerExpired } from "../../contexts/GameContext";
import { useSheetControls } from "../../contexts/SheetContext";
import { describeGameStatus, getDisplayTitle } from "../../domain/gameText";
import { IconButton } from "../button/IconButton";
import { ScreenHeader } from "../screen/ScreenHeader";
import { ShareHeaderButton } from "../share/ShareHeaderButton";

export function ScoreboardHeader(): ReactNode {
  const game = useGame();
  const isTimerExpired = useIsTimerExpired();
  const { openSheet } = useSheetControls();
  return (
    <ScreenHeader
      title={getDisplayTitle(game)}
      subtitle={describeGameStatus(game, isTimerExpired)}
      subtitleLineCount={isTimerExpired ? 2 : 1}
    >
      {game.status === "finished" ? (
        <ShareHeaderButton gameId={game.id} />
      ) : (
        <IconButton
          icon="dictionary"
          accessibleName="Dictionary"
          onPress={() => openSheet({ name: "dictionary" })}
        />
      )}
      <IconButton
        icon="menu"
        accessibleName="Game menu"
        onPress={() => openSheet({ name: "menu" })}
      />
    </ScreenHeader>
  );
}
