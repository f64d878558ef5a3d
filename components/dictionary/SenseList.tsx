import type { ReactNode } from "react";

import type { WordSense } from "../../domain/dictionaryEntry";
import { AppText } from "../text/AppText";

export function SenseList({ senses }: { senses: WordSense[] }): ReactNode {
  return senses.map(({ partOfSpeech, text }, index) => (
    <AppText key={index}>
      <AppText weight="italic" color="textMuted">
        {partOfSpeech}
      </AppText>
      {`  ${text}`}
    </AppText>
  ));
}
