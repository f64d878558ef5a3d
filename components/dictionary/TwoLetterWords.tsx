import type { ReactNode } from "react";
import { View } from "react-native";

import {
  type DictionaryEntry,
  type DictionaryEntryGroup,
  groupDictionaryEntries,
} from "../../domain/dictionaryEntry";
import { useDictionaryQuery } from "../../hooks/useDictionaryQuery";
import type { DictionaryStore } from "../../storage/dictionaryStore";
import { CardList } from "../card/CardList";
import { RowGroup } from "../card/RowGroup";
import { Section } from "../card/Section";
import { TiledWord } from "../letter-tile/TiledWord";
import { rowStyles } from "../list-row/rowStyles";
import { LoadFailure } from "../status/LoadFailure";
import { DictionaryStatus } from "./DictionaryStatus";
import { SenseList } from "./SenseList";

async function loadGroups(store: DictionaryStore): Promise<DictionaryEntryGroup[]> {
  return groupDictionaryEntries(await store.listTwoLetterWords());
}

export function TwoLetterWords(): ReactNode {
  const result = useDictionaryQuery(loadGroups);
  if (result.status === "failed") {
    return <LoadFailure title="Couldn’t open the dictionary" onRetry={result.reload} />;
  }
  if (result.status === "loading") {
    return <DictionaryStatus result={result} />;
  }
  return (
    <CardList items={result.value} getKey={(group) => group.letter} renderCard={renderGroup} />
  );
}

function renderGroup({ letter, entries }: DictionaryEntryGroup): ReactNode {
  return (
    <Section title={letter}>
      <RowGroup>{entries.map(renderEntry)}</RowGroup>
    </Section>
  );
}

function renderEntry({ word, senses }: DictionaryEntry): ReactNode {
  const senseTexts = senses.map(({ partOfSpeech, text }) => `${partOfSpeech}: ${text}`);
  return (
    <View
      key={word}
      accessible
      aria-label={`${word.toUpperCase()}, ${senseTexts.join(" ")}`}
      style={rowStyles.row}
    >
      <TiledWord word={word} maxTileSize={32} />
      <View style={rowStyles.label}>
        <SenseList senses={senses} />
      </View>
    </View>
  );
}
