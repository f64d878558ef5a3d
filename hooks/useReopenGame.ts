import { reopenGame } from "../domain/game";
import { useCommitUpdate } from "./useCommitUpdate";

export function useReopenGame(): () => void {
  const commitUpdate = useCommitUpdate();
  return () =>
    commitUpdate((activeGame, { timestamp }) => ({
      ...activeGame,
      game: reopenGame(activeGame.game, timestamp),
    }));
}
