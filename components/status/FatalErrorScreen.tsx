import type { ComponentProps, ReactNode } from "react";

import { ThemeProvider } from "../../contexts/ThemeContext";
import { Screen } from "../screen/Screen";
import { LoadFailure } from "./LoadFailure";

/** Replaces the whole app. It follows the system theme, because the settings may be unavailable. */
export function FatalErrorScreen(props: ComponentProps<typeof LoadFailure>): ReactNode {
  return (
    <ThemeProvider theme="system">
      <Screen>
        <LoadFailure {...props} />
      </Screen>
    </ThemeProvider>
  );
}
