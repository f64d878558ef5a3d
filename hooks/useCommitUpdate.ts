import { useActiveGameStore } from "../contexts/GameContext";
import { hideToast, showSaveError } from "../services/toast";
import type { GameUpdate } from "../storage/activeGameStore";
import { useExclusiveAction } from "./useExclusiveAction";

/**
 * Returns a function that saves `update` and then calls `onCommitted`. After a failed write it
 * shows the error and changes nothing, so a form stays open with its text.
 */
export function useCommitUpdate(): (update: GameUpdate, onCommitted?: () => void) => void {
  const store = useActiveGameStore();
  return useExclusiveAction(async (update: GameUpdate, onCommitted?: () => void) => {
    hideToast();
    if (await store.commitUpdate(update)) {
      onCommitted?.();
    } else {
      showSaveError();
    }
  });
}
