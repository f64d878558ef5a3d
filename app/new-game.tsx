import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NewGameForm } from "../components/new-game/NewGameForm";
import { GameLoader } from "../components/status/GameLoader";
import { useSettings } from "../contexts/SettingsContext";
import { createEmptyDraft, createRematchDraft } from "../domain/gameDraft";

export default function NewGameScreen(): ReactNode {
  const { rematchGameId } = useLocalSearchParams<{ rematchGameId?: string }>();
  const { settings } = useSettings();

  if (rematchGameId === undefined) {
    return <NewGameForm initialDraft={createEmptyDraft(settings.defaultTimerSeconds)} />;
  }
  return (
    <GameLoader gameId={rematchGameId}>
      {(game) => <NewGameForm initialDraft={createRematchDraft(game)} />}
    </GameLoader>
  );
}
