import { type ReactNode, useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { GAP, GUTTER, SMALL_GAP } from "../../constants/spacing";
import type { WordLookup } from "../../domain/dictionaryEntry";
import { parseWord, WORD_ERROR_MESSAGES } from "../../domain/words";
import { useDictionaryQuery } from "../../hooks/useDictionaryQuery";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import type { DictionaryStore } from "../../storage/dictionaryStore";
import { Card } from "../card/Card";
import { Divider } from "../card/Divider";
import { RowGroup } from "../card/RowGroup";
import { TiledWord } from "../letter-tile/TiledWord";
import { ActionRow } from "../list-row/ActionRow";
import { AppText } from "../text/AppText";
import { ErrorText } from "../text/ErrorText";
import { DictionaryStatus } from "./DictionaryStatus";
import { PrefixMatches } from "./PrefixMatches";
import { SearchField } from "./SearchField";
import { SenseList } from "./SenseList";
import { Verdict } from "./Verdict";

/** The distance from the field to the bottom of the verdict, with two rows of tiles. */
const VERDICT_CLEARANCE = 170;

type LookupPanelProps = {
  text: string;
  onChangeText: (text: string) => void;
  onOpenTwoLetterWords: () => void;
};

export function LookupPanel({
  text,
  onChangeText,
  onOpenTwoLetterWords,
}: LookupPanelProps): ReactNode {
  const { columnWidth, isShortLandscape } = useWindowLayout();
  // On a phone in landscape, the keyboard leaves room for only one row below the field.
  const tilesWidth = isShortLandscape ? columnWidth / 2 : columnWidth - 2 * GUTTER;
  const { word, error } = parseWord(text);
  // The query also runs without a word, so that the import starts while the user is typing.
  const result = useDictionaryQuery(
    useCallback(
      async (store: DictionaryStore) => (error ? null : store.queryWord(word)),
      [word, error],
    ),
  );
  const lookup = result.status === "ready" ? result.value : null;

  return (
    <>
      <SearchField
        accessibleName="Check a word"
        placeholder="Check a word"
        clearanceBelow={VERDICT_CLEARANCE}
        value={text}
        onChangeText={onChangeText}
      />
      {error === null && (
        <Card>
          <View style={[styles.verdict, isShortLandscape && styles.singleRow]}>
            <TiledWord word={word} maxTileSize={56} availableWidth={tilesWidth} />
            {result.status !== "ready" && <DictionaryStatus result={result} />}
            {lookup && <Verdict isValid={lookup.isValid} subject={word} />}
          </View>
          {lookup && <Definition lookup={lookup} />}
        </Card>
      )}
      {lookup && <PrefixMatches lookup={lookup} onSelect={onChangeText} />}
      {error === "tooShort" && (
        <>
          <AppText color="textMuted" isCentered style={styles.hint}>
            {WORD_ERROR_MESSAGES.tooShort}
          </AppText>
          <RowGroup>
            <ActionRow
              label="Two-letter words"
              leading={<TiledWord word="qi" maxTileSize={34} />}
              hasChevron
              onPress={onOpenTwoLetterWords}
            />
          </RowGroup>
          {result.status !== "ready" && <DictionaryStatus result={result} />}
        </>
      )}
      {error !== null && error !== "tooShort" && (
        <ErrorText variant="body" isCentered style={styles.hint}>
          {WORD_ERROR_MESSAGES[error]}
        </ErrorText>
      )}
    </>
  );
}

function Definition({ lookup }: { lookup: WordLookup }): ReactNode {
  if (lookup.senses.length === 0) {
    return (
      <AppText variant="caption" color="textMuted" isCentered>
        {lookup.isValid
          ? "In the word list, without a definition."
          : "Not in Tallyword’s English word list."}
      </AppText>
    );
  }
  return (
    <>
      <Divider />
      <View style={styles.definition}>
        <AppText role="heading" variant="sectionLabel" color="textMuted">
          Definition
        </AppText>
        <SenseList senses={lookup.senses} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingVertical: GAP },
  verdict: { gap: GAP },
  singleRow: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
  definition: { gap: SMALL_GAP },
});
