import type { Premium } from "../../domain/play";

type PremiumStyle = { label: string; accessibleName: string; seatColorIndex: number };

export const PREMIUMS: Premium[] = ["doubleLetter", "tripleLetter", "doubleWord", "tripleWord"];

/** Premium squares reuse the seat colors, which have sufficient contrast in both themes. */
export const PREMIUM_STYLES: Record<Premium, PremiumStyle> = {
  doubleLetter: { label: "2× L", accessibleName: "double letter", seatColorIndex: 1 },
  tripleLetter: { label: "3× L", accessibleName: "triple letter", seatColorIndex: 2 },
  doubleWord: { label: "2× W", accessibleName: "double word", seatColorIndex: 0 },
  tripleWord: { label: "3× W", accessibleName: "triple word", seatColorIndex: 3 },
};
