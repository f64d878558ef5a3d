import { router } from "expo-router";
import type { ReactNode } from "react";

import { DictionaryPanel } from "../../components/dictionary/DictionaryPanel";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";

export default function DictionaryScreen(): ReactNode {
  return (
    <Screen avoidsKeyboard>
      <DictionaryPanel
        header={<ScreenHeader title="Dictionary" />}
        onOpenTwoLetterWords={() => router.navigate("/dictionary/two-letter-words")}
      />
    </Screen>
  );
}
