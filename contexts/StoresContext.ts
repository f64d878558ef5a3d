import { createContext } from "react";

import { useRequiredContext } from "../hooks/useRequiredContext";
import type { Stores } from "../storage/stores";

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  return useRequiredContext(StoresContext, "StoresContext");
}
