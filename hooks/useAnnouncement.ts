import { useEffect } from "react";

import { useServices } from "../contexts/ServicesContext";

/** Announces `text` to screen readers on mount and whenever it changes. Null is silent. */
export function useAnnouncement(text: string | null): void {
  const { announceText } = useServices();
  useEffect(() => {
    if (text !== null) {
      announceText(text);
    }
  }, [announceText, text]);
}
