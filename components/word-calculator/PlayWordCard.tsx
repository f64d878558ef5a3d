import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SMALL_GAP } from "../../constants/spacing";
import { formatCount } from "../../domain/numbers";
import { type PlayWord, scoreWord, setWordText, validateWordText } from "../../domain/play";
import { IconButton } from "../button/IconButton";
import { Card } from "../card/Card";
import { TextField } from "../form/TextField";
import { AppText } from "../text/AppText";
import { ErrorText } from "../text/ErrorText";
import { TileEditor } from "./TileEditor";

const FIRST_TILE_ROW_HEIGHT = 72;
const MAIN_WORD_HINT = "Tap a tile to mark its square or a blank.";
const CROSS_WORD_HINT = "A shared premium square counts in both words, so mark it here too.";

type PlayWordCardProps = {
  word: PlayWord;
  /** 0 is the main word, which cannot be removed. */
  index: number;
  onChange: (word: PlayWord) => void;
  onRemove: () => void;
};

export function PlayWordCard({ word, index, onChange, onRemove }: PlayWordCardProps): ReactNode {
  const isMainWord = index === 0;
  const fieldName = isMainWord ? "Main word" : `Cross word ${index}`;
  const errorMessage = validateWordText(word.text);
  const points = scoreWord(word.tiles);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <TextField
          accessibleName={fieldName}
          placeholder={isMainWord ? "Type the word" : "Type a cross word"}
          value={word.text}
          autoFocus={word.text === ""}
          // In landscape, Android's full-screen editor would cover the tiles.
          disableFullscreenUI
          autoCapitalize="characters"
          returnKeyType="done"
          clearanceBelow={FIRST_TILE_ROW_HEIGHT}
          onChangeText={(text) => onChange(setWordText(word, text))}
          style={styles.input}
        />
        <AppText
          variant="title"
          aria-label={`Scores ${formatCount(points, "point")}`}
          style={styles.points}
        >
          {points}
        </AppText>
        {!isMainWord && (
          <View style={styles.removeButton}>
            <IconButton
              icon="clear"
              accessibleName={`Remove cross word ${index}`}
              onPress={onRemove}
            />
          </View>
        )}
      </View>
      {errorMessage !== null && <ErrorText style={styles.error}>{errorMessage}</ErrorText>}
      {errorMessage === null && word.tiles.length > 0 && (
        <TileEditor
          // The selected index belongs to one text, so a different word resets it.
          key={word.text}
          tiles={word.tiles}
          hint={isMainWord ? MAIN_WORD_HINT : CROSS_WORD_HINT}
          onChange={(tiles) => onChange({ ...word, tiles })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SMALL_GAP },
  header: { flexDirection: "row", alignItems: "center", gap: SMALL_GAP },
  input: { fontSize: 20 },
  points: { flexShrink: 0 },
  removeButton: { marginRight: -SMALL_GAP },
  error: { paddingBottom: SMALL_GAP },
});
