import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { GameSheetHost } from "../../../components/game-sheet/GameSheetHost";
import { ScreenStack } from "../../../components/screen/ScreenStack";
import { GameLoader } from "../../../components/status/GameLoader";
import { GameProvider } from "../../../contexts/GameContext";
import { useAppStateAutosave } from "../../../hooks/useAppStateAutosave";
import { useScreenWakeLock } from "../../../hooks/useScreenWakeLock";
import { useTimerExpiry } from "../../../hooks/useTimerExpiry";
import { useTimerPauseOnLeave } from "../../../hooks/useTimerPauseOnLeave";
import { useUnsavedEntriesGuard } from "../../../hooks/useUnsavedEntriesGuard";

export const unstable_settings = { anchor: "index" };

export default function GameLayout(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <GameLoader gameId={id}>
      {(game) => (
        <GameProvider initialGame={game}>
          <GameEffects />
          <GameSheetHost>
            <ScreenStack />
          </GameSheetHost>
        </GameProvider>
      )}
    </GameLoader>
  );
}

/** Runs each effect of the open game once, whichever of its routes is shown. */
function GameEffects(): null {
  useTimerExpiry();
  useTimerPauseOnLeave();
  useScreenWakeLock();
  useAppStateAutosave();
  useUnsavedEntriesGuard();
  return null;
}
