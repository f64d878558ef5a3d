import type { ReactNode } from "react";

import { getInitial } from "../../domain/names";
import { LetterTile } from "./LetterTile";

type PlayerTileProps = { name: string; seat?: number; size?: number };

export function PlayerTile({ name, seat, size = 30 }: PlayerTileProps): ReactNode {
  return <LetterTile label={getInitial(name)} seat={seat} size={size} />;
}
