import type { ReactNode } from "react";

import type { PendingResult } from "../../hooks/useAsyncResult";
import { Screen } from "../screen/Screen";
import { ScreenHeader } from "../screen/ScreenHeader";
import { LoadFailure } from "./LoadFailure";
import { LoadingIndicator } from "./LoadingIndicator";

type PendingScreenProps = {
  title: string;
  failureTitle: string;
  result: PendingResult;
};

/** The screen of a route whose data is loading or has failed to load. */
export function PendingScreen({ title, failureTitle, result }: PendingScreenProps): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} />
      {result.status === "loading" ? (
        <LoadingIndicator label="Loading…" />
      ) : (
        <LoadFailure title={failureTitle} onRetry={result.reload} />
      )}
    </Screen>
  );
}
