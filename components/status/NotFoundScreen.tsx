import { router } from "expo-router";
import type { ReactNode } from "react";

import { Screen } from "../screen/Screen";
import { StatusMessage } from "./StatusMessage";

type NotFoundScreenProps = { title: string; description: string };

export function NotFoundScreen({ title, description }: NotFoundScreenProps): ReactNode {
  return (
    <Screen>
      <StatusMessage
        tileWord="gone"
        title={title}
        description={description}
        action={{ label: "Go to Home", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
