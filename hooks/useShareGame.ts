import { useActiveGameStore } from "../contexts/GameContext";
import { useServices } from "../contexts/ServicesContext";
import { shareGame, type ShareMethod } from "../services/shareGame";
import { useTimerDispatch } from "./useTimerDispatch";

/** Returns a function that pauses the timer and shares the open game. */
export function useShareGame(): (method: ShareMethod) => Promise<void> {
  const services = useServices();
  const store = useActiveGameStore();
  const dispatchTimer = useTimerDispatch();
  return (method) => {
    void dispatchTimer("pause");
    return shareGame(store.getState().activeGame.game, method, services);
  };
}
