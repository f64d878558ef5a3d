import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { SMALL_GAP } from "../../constants/spacing";
import { replaceAt } from "../../domain/arrays";
import type { PlayTile } from "../../domain/play";
import { useHaptics } from "../../hooks/useHaptics";
import { ScrollIntoView } from "../scroll-column/ScrollIntoView";
import { AppText } from "../text/AppText";
import { SelectableTile } from "./SelectableTile";
import { TileMarkPicker } from "./TileMarkPicker";

type TileEditorProps = { tiles: PlayTile[]; hint: string; onChange: (tiles: PlayTile[]) => void };

/** The tiles of one word. Selecting a tile replaces `hint` with the tile's marks. */
export function TileEditor({ tiles, hint, onChange }: TileEditorProps): ReactNode {
  const triggerHaptic = useHaptics();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  function toggleSelection(index: number): void {
    triggerHaptic("keyPress");
    Keyboard.dismiss();
    setSelectedIndex(index === selectedIndex ? null : index);
  }

  function markTile(index: number, tile: PlayTile): void {
    triggerHaptic("confirmation");
    onChange(replaceAt(tiles, index, tile));
  }

  return (
    <View style={styles.editor}>
      <View style={styles.tiles}>
        {tiles.map((tile, index) => (
          <SelectableTile
            key={index}
            tile={tile}
            index={index}
            isSelected={index === selectedIndex}
            onPress={() => toggleSelection(index)}
          />
        ))}
      </View>
      {selectedIndex !== null ? (
        <ScrollIntoView key={selectedIndex}>
          <TileMarkPicker
            tile={tiles[selectedIndex]}
            onChange={(tile) => markTile(selectedIndex, tile)}
          />
        </ScrollIntoView>
      ) : (
        <AppText variant="caption" color="textMuted" isCentered>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SMALL_GAP / 2, paddingBottom: SMALL_GAP },
  tiles: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    marginHorizontal: -SMALL_GAP,
  },
});
