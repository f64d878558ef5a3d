import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "../components/button/Button";
import { GameList } from "../components/game-list/GameList";
import { HomeHeader } from "../components/game-list/HomeHeader";
import { Screen } from "../components/screen/Screen";
import { TransitionGuard } from "../components/screen/TransitionGuard";

export default function HomeScreen(): ReactNode {
  return (
    <Screen>
      <HomeHeader />
      <GameList />
      <TransitionGuard>
        <Button icon="add" label="New game" onPress={() => router.navigate("/new-game")} />
      </TransitionGuard>
    </Screen>
  );
}
