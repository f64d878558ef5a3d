import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getTilePoints } from "../../domain/letters";
import { LetterTile } from "./LetterTile";

const LETTER_GAP = 4;
const MIN_TILE_SIZE = 24;
const MAX_WRAPPED_TILE_SIZE = 36;

type TiledWordProps = { word: string; maxTileSize: number; availableWidth?: number };

export function fitsOneTileRow(word: string, availableWidth: number): boolean {
  return word.length * (MIN_TILE_SIZE + LETTER_GAP) <= availableWidth;
}

/** Shows `word` on one row if its tiles stay legible, and otherwise on two balanced rows. */
export function TiledWord({
  word,
  maxTileSize,
  availableWidth = Infinity,
}: TiledWordProps): ReactNode {
  const isSingleRow = fitsOneTileRow(word, availableWidth);
  const columnCount = isSingleRow ? word.length : Math.ceil(word.length / 2);
  const fittingSize = Math.floor(availableWidth / columnCount) - LETTER_GAP;
  const size = Math.min(fittingSize, maxTileSize, isSingleRow ? Infinity : MAX_WRAPPED_TILE_SIZE);
  const letters = word.toUpperCase().split("");

  return (
    <View style={[styles.tiles, { width: columnCount * (size + LETTER_GAP) }]}>
      {letters.map((letter, index) => (
        <LetterTile key={index} label={letter} points={getTilePoints(letter)} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignSelf: "center",
    justifyContent: "center",
    gap: LETTER_GAP,
  },
});
