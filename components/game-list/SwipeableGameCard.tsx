import { router } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { CARD_RADIUS, GUTTER, SMALL_GAP } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import type { GameSummary } from "../../domain/gameSummary";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";
import { GameCard } from "./GameCard";

const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete" }];

type SwipeableGameCardProps = {
  game: GameSummary;
  currentTime: Date;
  onDelete: (game: GameSummary) => void;
};

/** Opens the game on a press. A swipe, a long press and a screen-reader action offer Delete. */
export function SwipeableGameCard({
  game,
  currentTime,
  onDelete,
}: SwipeableGameCardProps): ReactNode {
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function openGame(): void {
    if (!isSwiped) {
      router.navigate(`/game/${game.id}`);
    }
  }

  function requestDeletion(): void {
    swipeableRef.current?.close();
    onDelete(game);
  }

  function renderDeleteButton(): ReactNode {
    return (
      <View aria-hidden={!isSwiped} style={styles.actions}>
        <Touchable
          accessibleName="Delete"
          onPress={requestDeletion}
          style={[styles.deleteButton, { backgroundColor: colors.errorText }]}
        >
          <Icon name="delete" color={colors.accentForeground} />
          <AppText weight="semibold" color="accentForeground">
            Delete
          </AppText>
        </Touchable>
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <GameCard
        game={game}
        currentTime={currentTime}
        onPress={openGame}
        onLongPress={requestDeletion}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={requestDeletion}
      />
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  actions: { paddingLeft: SMALL_GAP },
  deleteButton: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    minWidth: 96,
    paddingHorizontal: GUTTER,
    borderRadius: CARD_RADIUS,
  },
});
