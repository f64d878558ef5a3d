import { useEffect } from "react";

import { useServices } from "../contexts/ServicesContext";

/** Announces `text` to screen readers on mount and whenever it changes. */
export function useAnnouncement(text: string): void {
  const { announceText } = useServices();
  useEffect(() => {
    announceText(text);
  }, [announceText, text]);
}
