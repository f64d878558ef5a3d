import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";
import Animated, { FadeIn, ReduceMotion } from "react-native-reanimated";

import { SHORT_ANIMATION_MS } from "../../constants/motion";
import { useActiveGameStore, useGameState } from "../../contexts/GameContext";
import { SAVE_ERROR_MESSAGE } from "../../services/toast";
import { Notice } from "./Notice";

const ENTERING_ANIMATION = FadeIn.duration(SHORT_ANIMATION_MS).reduceMotion(ReduceMotion.Never);

/** Stays until the open game is saved. Each further failure shows and announces it again. */
export function SaveFailureNotice({ style }: { style?: ViewStyle }): ReactNode {
  const store = useActiveGameStore();
  const failedSaveCount = useGameState((state) => state.failedSaveCount);
  // The Scoreboard stays mounted beneath the table view, and only one of them may announce.
  const isFocused = useIsFocused();
  if (failedSaveCount === 0 || !isFocused) {
    return null;
  }
  return (
    <Animated.View key={failedSaveCount} entering={ENTERING_ANIMATION} style={style}>
      <Notice kind="error" message={SAVE_ERROR_MESSAGE} onRetry={store.saveCurrentGame} />
    </Animated.View>
  );
}
