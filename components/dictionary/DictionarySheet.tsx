import { type ReactNode, useEffect, useState } from "react";
import { BackHandler, StyleSheet, View } from "react-native";

import { GAP } from "../../constants/spacing";
import { useSheetControls } from "../../contexts/SheetContext";
import { useTimerDispatch } from "../../hooks/useTimerDispatch";
import { IconButton } from "../button/IconButton";
import { AppText } from "../text/AppText";
import { DictionaryPanel } from "./DictionaryPanel";
import { TwoLetterWords } from "./TwoLetterWords";

/** A constant height keeps the field still while results change. It shrinks to fit the window. */
const PREFERRED_HEIGHT = 760;

export function DictionarySheet(): ReactNode {
  const { closeSheet } = useSheetControls();
  const dispatchTimer = useTimerDispatch();
  const [showsTwoLetterWords, setShowsTwoLetterWords] = useState(false);

  useEffect(() => {
    if (!showsTwoLetterWords) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setShowsTwoLetterWords(false);
      return true;
    });
    return () => subscription.remove();
  }, [showsTwoLetterWords]);

  const header = (
    <View style={styles.header}>
      {showsTwoLetterWords && (
        <IconButton
          icon="back"
          accessibleName="Back"
          onPress={() => setShowsTwoLetterWords(false)}
        />
      )}
      <AppText
        role="heading"
        variant={showsTwoLetterWords ? "title" : "display"}
        numberOfLines={1}
        style={styles.flexible}
      >
        {showsTwoLetterWords ? "Two-letter words" : "Dictionary"}
      </AppText>
      <IconButton icon="close" accessibleName="Close" onPress={closeSheet} />
    </View>
  );

  return (
    <View style={styles.sheet}>
      {showsTwoLetterWords && header}
      {showsTwoLetterWords && <TwoLetterWords />}
      {/* The panel stays mounted, so that its typed text is kept. */}
      <View style={showsTwoLetterWords ? styles.hidden : styles.flexible}>
        <DictionaryPanel
          header={!showsTwoLetterWords && header}
          onOpenTwoLetterWords={() => setShowsTwoLetterWords(true)}
          onOpenChallenge={() => dispatchTimer("pause")}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, gap: GAP, height: PREFERRED_HEIGHT },
  header: { flexDirection: "row", alignItems: "center", gap: GAP },
  flexible: { flex: 1 },
  hidden: { display: "none" },
});
