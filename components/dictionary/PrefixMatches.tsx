import { type ReactNode, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { SMALL_GAP } from "../../constants/spacing";
import type { WordLookup } from "../../domain/dictionaryEntry";
import { Chip } from "../button/Chip";
import { Section } from "../card/Section";
import { AppText } from "../text/AppText";

type PrefixMatchesProps = { lookup: WordLookup; onSelect: (word: string) => void };

export function PrefixMatches({ lookup, onSelect }: PrefixMatchesProps): ReactNode {
  // The chips render in a second pass, so that they never delay the verdict.
  const deferredMatches = useDeferredValue(lookup.prefixMatches, []);
  const prefix = lookup.word.toUpperCase();

  if (lookup.prefixMatches.length === 0) {
    return (
      <AppText variant="caption" color="textMuted" isCentered>
        {lookup.isValid ? "No other words to suggest." : `No words start with ${prefix}.`}
      </AppText>
    );
  }
  return (
    <Section title={`Starts with ${prefix}`}>
      <View style={styles.chips}>
        {deferredMatches.map((word) => (
          <Chip key={word} label={word} onPress={() => onSelect(word)} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SMALL_GAP },
});
