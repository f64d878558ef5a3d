import type { ReactNode } from "react";

import { TwoLetterWords } from "../../components/dictionary/TwoLetterWords";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";

export default function TwoLetterWordsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Two-letter words" />
      <TwoLetterWords />
    </Screen>
  );
}
