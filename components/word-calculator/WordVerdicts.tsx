import type { ReactNode } from "react";

import { formatWords } from "../../domain/words";
import { useInvalidWords } from "../../hooks/useInvalidWords";
import { Card } from "../card/Card";
import { DictionaryStatus } from "../dictionary/DictionaryStatus";
import { Verdict } from "../dictionary/Verdict";
import { ScrollIntoView } from "../scroll-column/ScrollIntoView";
import { AppText } from "../text/AppText";

/** The result of "Check words". It is advice only and never blocks saving. */
export function WordVerdicts({ words }: { words: string[] }): ReactNode {
  const result = useInvalidWords(words);
  if (result.status !== "ready") {
    return (
      <ScrollIntoView>
        <Card>
          <DictionaryStatus result={result} />
        </Card>
      </ScrollIntoView>
    );
  }

  const isValid = result.value.length === 0;
  const subject = formatWords(isValid ? words : result.value);
  return (
    <ScrollIntoView>
      <Card>
        <Verdict isValid={isValid} subject={subject} />
        <AppText isCentered>{subject}</AppText>
      </Card>
    </ScrollIntoView>
  );
}
