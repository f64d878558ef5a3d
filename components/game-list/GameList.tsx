import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "../../contexts/ThemeContext";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useDeleteGame } from "../../hooks/useDeleteGame";
import { useGameList } from "../../hooks/useGameList";
import { Touchable } from "../button/Touchable";
import { CardList } from "../card/CardList";
import { Icon } from "../icon/Icon";
import { LoadFailure } from "../status/LoadFailure";
import { LoadingIndicator } from "../status/LoadingIndicator";
import { StatusMessage } from "../status/StatusMessage";
import { AppText } from "../text/AppText";
import { SwipeableGameCard } from "./SwipeableGameCard";

export function GameList(): ReactNode {
  const { games, hasFailed, reloadGames, loadNextPage } = useGameList();
  const deleteGame = useDeleteGame(reloadGames);
  const currentTime = useCurrentTime();

  if (hasFailed) {
    return <LoadFailure title="Couldn’t load your games" onRetry={reloadGames} />;
  }
  if (games === null) {
    return <LoadingIndicator label="Loading…" />;
  }
  if (games.length === 0) {
    return <StatusMessage tileWord="play" title="No games yet. Start a new one." />;
  }
  return (
    <CardList
      items={games}
      getKey={(game) => game.id}
      header={<GameListHeader />}
      renderCard={(game) => (
        <SwipeableGameCard game={game} currentTime={currentTime} onDelete={deleteGame} />
      )}
      onEndReached={loadNextPage}
    />
  );
}

function GameListHeader(): ReactNode {
  const { accent } = useColors();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="sectionLabel" color="textMuted">
        Games
      </AppText>
      <Touchable
        accessibleName="Player records"
        onPress={() => router.navigate("/player-statistics")}
        style={styles.link}
      >
        <Icon name="trophy" color={accent} size={18} />
        <AppText weight="semibold" color="accent" style={styles.linkLabel}>
          Player records
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: 4,
  },
  link: { flexDirection: "row", alignItems: "center", gap: 4 },
  linkLabel: { fontSize: 16 },
});
