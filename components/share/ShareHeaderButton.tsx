import { router } from "expo-router";
import type { ReactNode } from "react";

import { IconButton } from "../button/IconButton";

export function ShareHeaderButton({ gameId }: { gameId: string }): ReactNode {
  return (
    <IconButton
      icon="share"
      accessibleName="Share scores"
      onPress={() => router.navigate(`/game/${gameId}/share`)}
    />
  );
}
