import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { SMALL_GAP } from "../../constants/spacing";
import { replaceAt } from "../../domain/arrays";
import {
  ALL_TILES_BONUS,
  EMPTY_PLAY_WORD,
  getPlayedWords,
  type Play,
  type PlayWord,
  validatePlay,
} from "../../domain/play";
import { MAX_PLAY_WORD_COUNT } from "../../domain/words";
import { Button } from "../button/Button";
import { RowGroup } from "../card/RowGroup";
import { SwitchRow } from "../list-row/SwitchRow";
import { PlayWordCard } from "./PlayWordCard";
import { WordVerdicts } from "./WordVerdicts";

type WordCalculatorProps = { play: Play; onChange: (play: Play) => void };

export function WordCalculator({ play, onChange }: WordCalculatorProps): ReactNode {
  const [checkedWords, setCheckedWords] = useState<string[]>([]);
  const playedWords = getPlayedWords(play);
  const isCheckable = playedWords.length > 0 && validatePlay(play) === null;
  const isVerdictCurrent = isCheckable && checkedWords.join() === playedWords.join();

  function setWords(words: PlayWord[]): void {
    onChange({ ...play, words });
  }

  function checkWords(): void {
    Keyboard.dismiss();
    setCheckedWords(playedWords);
  }

  return (
    <>
      {play.words.map((word, index) => (
        <PlayWordCard
          key={index}
          word={word}
          index={index}
          onChange={(newWord) => setWords(replaceAt(play.words, index, newWord))}
          onRemove={() => setWords(play.words.filter((_, otherIndex) => otherIndex !== index))}
        />
      ))}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          isCompact
          icon="add"
          label="Add word"
          disabled={play.words.length === MAX_PLAY_WORD_COUNT}
          onPress={() => setWords([...play.words, EMPTY_PLAY_WORD])}
          style={styles.button}
        />
        <Button
          variant="secondary"
          isCompact
          icon="dictionary"
          label="Check words"
          disabled={!isCheckable}
          onPress={checkWords}
          style={styles.button}
        />
      </View>
      {isVerdictCurrent && <WordVerdicts words={checkedWords} />}
      <RowGroup>
        <SwitchRow
          label="All seven tiles"
          caption={`Adds ${ALL_TILES_BONUS} points`}
          value={play.usesAllTiles}
          onChange={(usesAllTiles) => onChange({ ...play, usesAllTiles })}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SMALL_GAP },
  button: { flexGrow: 1 },
});
