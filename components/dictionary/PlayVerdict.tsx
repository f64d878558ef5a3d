import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { GAP, GUTTER } from "../../constants/spacing";
import { formatWords } from "../../domain/words";
import { useInvalidWords } from "../../hooks/useInvalidWords";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { Button } from "../button/Button";
import { Card } from "../card/Card";
import { TiledWord } from "../letter-tile/TiledWord";
import { ScrollIntoView } from "../scroll-column/ScrollIntoView";
import { ErrorText } from "../text/ErrorText";
import { DictionaryStatus } from "./DictionaryStatus";
import { Verdict } from "./Verdict";

/** One verdict for all `words`. It names the invalid words only on request. */
export function PlayVerdict({ words }: { words: string[] }): ReactNode {
  const { columnWidth } = useWindowLayout();
  const result = useInvalidWords(words);
  return (
    <Card>
      {words.map((word, index) => (
        <TiledWord
          key={index}
          word={word}
          maxTileSize={42}
          availableWidth={columnWidth - 2 * GUTTER}
        />
      ))}
      <ScrollIntoView>
        {result.status === "ready" ? (
          <VerdictDetails words={words} invalidWords={result.value} />
        ) : (
          <DictionaryStatus result={result} />
        )}
      </ScrollIntoView>
    </Card>
  );
}

type VerdictDetailsProps = { words: string[]; invalidWords: string[] };

function VerdictDetails({ words, invalidWords }: VerdictDetailsProps): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  const isValid = invalidWords.length === 0;
  return (
    <View style={styles.details}>
      <Verdict
        isValid={isValid}
        subject={formatWords(words)}
        label={isValid ? "Play is valid" : "Play is not valid"}
      />
      {!isValid && !isRevealed && (
        <Button
          variant="onCard"
          isCompact
          label="Show which word"
          onPress={() => setIsRevealed(true)}
          style={styles.revealButton}
        />
      )}
      {isRevealed && (
        <ErrorText
          variant="title"
          isCentered
        >{`Not found: ${formatWords(invalidWords)}`}</ErrorText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: GAP, paddingVertical: GAP / 2 },
  revealButton: { alignSelf: "center" },
});
