import { router } from "expo-router";
import type { ReactNode } from "react";
import { Keyboard } from "react-native";

import { DictionaryPanel } from "../../components/dictionary/DictionaryPanel";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";

function openTwoLetterWords(): void {
  Keyboard.dismiss();
  router.navigate("/dictionary/two-letter-words");
}

export default function DictionaryScreen(): ReactNode {
  return (
    <Screen avoidsKeyboard>
      <DictionaryPanel
        header={<ScreenHeader title="Dictionary" />}
        onOpenTwoLetterWords={openTwoLetterWords}
      />
    </Screen>
  );
}
