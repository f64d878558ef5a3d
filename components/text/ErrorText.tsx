import type { ReactNode } from "react";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { AppText, type AppTextProps } from "./AppText";

/** An inline validation message. Screen readers announce it when it appears. */
export function ErrorText({
  children,
  ...textProps
}: AppTextProps & { children: string }): ReactNode {
  useAnnouncement(children);
  return (
    <AppText role="alert" variant="caption" color="errorText" {...textProps}>
      {children}
    </AppText>
  );
}
