import { reopenActiveGame } from "../domain/activeGame";
import { useCommitUpdate } from "./useCommitUpdate";

export function useReopenGame(): () => void {
  const commitUpdate = useCommitUpdate();
  return () => commitUpdate(reopenActiveGame);
}
