import { type ReactNode, useCallback } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SMALL_GAP } from "../../constants/spacing";
import { useStores } from "../../contexts/StoresContext";
import { type GameDraft, getRecentNames } from "../../domain/gameDraft";
import { useAsyncResult } from "../../hooks/useAsyncResult";
import { Chip } from "../button/Chip";
import { AppText } from "../text/AppText";

const RECENT_GAME_COUNT = 20;

type RecentPlayersProps = { draft: GameDraft; onSelect: (name: string) => void };

/** Chips for the players of the latest games. The form works without them if the read fails. */
export function RecentPlayers({ draft, onSelect }: RecentPlayersProps): ReactNode {
  const { gameStore } = useStores();
  const result = useAsyncResult(
    useCallback(() => gameStore.listGames(RECENT_GAME_COUNT), [gameStore]),
  );
  const names = result.status === "ready" ? getRecentNames(result.value, draft) : [];
  if (names.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <AppText variant="caption" color="textMuted">
        Recent
      </AppText>
      {names.map((name) => (
        <Chip key={name} icon="add" label={name} onPress={() => onSelect(name)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", gap: SMALL_GAP, paddingLeft: 4 },
});
