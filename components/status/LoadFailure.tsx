import type { ReactNode } from "react";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { StatusMessage } from "./StatusMessage";

type LoadFailureProps = { title: string; description?: string; onRetry: () => void };

export function LoadFailure({
  title,
  description = "Nothing has been deleted. If this keeps happening, free some storage and restart the app.",
  onRetry,
}: LoadFailureProps): ReactNode {
  useAnnouncement(title);
  return (
    <StatusMessage
      tileWord="oops"
      title={title}
      description={description}
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
}
