import {
  createContext,
  type Dispatch,
  type RefObject,
  type SetStateAction,
  useEffect,
} from "react";
import type { HostInstance } from "react-native";

import { useRequiredContext } from "../hooks/useRequiredContext";

/** `clearanceBelow` is the height below `element` that also stays visible. */
export type ScrollTarget = { element: HostInstance; clearanceBelow: number };

type SetScrollTarget = Dispatch<SetStateAction<ScrollTarget | null>>;

export const ScrollTargetContext = createContext<SetScrollTarget | null>(null);

/** Keeps an element visible in the enclosing `ScrollColumn`. The last active element wins. */
export function useScrollTarget(
  elementRef: RefObject<HostInstance | null>,
  isActive: boolean,
  clearanceBelow: number,
): void {
  const setTarget = useRequiredContext(ScrollTargetContext, "ScrollTargetContext");
  useEffect(() => {
    if (!isActive || elementRef.current === null) {
      return undefined;
    }
    const target = { element: elementRef.current, clearanceBelow };
    setTarget(target);
    return () => setTarget((currentTarget) => (currentTarget === target ? null : currentTarget));
  }, [elementRef, isActive, clearanceBelow, setTarget]);
}
