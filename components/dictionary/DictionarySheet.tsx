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
  const [showsWordList, setShowsWordList] = useState(false);

  useEffect(() => {
    if (!showsWordList) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setShowsWordList(false);
      return true;
    });
    return () => subscription.remove();
  }, [showsWordList]);

  const header = (
    <View style={styles.header}>
      {showsWordList && (
        <IconButton icon="back" accessibleName="Back" onPress={() => setShowsWordList(false)} />
      )}
      <AppText
        role="heading"
        variant={showsWordList ? "title" : "display"}
        numberOfLines={1}
        style={styles.flexible}
      >
        {showsWordList ? "Two-letter words" : "Dictionary"}
      </AppText>
      <IconButton icon="close" accessibleName="Close" onPress={closeSheet} />
    </View>
  );

  return (
    <View style={styles.sheet}>
      {showsWordList && header}
      {showsWordList && <TwoLetterWords />}
      {/* The panel stays mounted, so that its typed text is kept. */}
      <View style={showsWordList ? styles.hidden : styles.flexible}>
        <DictionaryPanel
          header={!showsWordList && header}
          onOpenTwoLetterWords={() => setShowsWordList(true)}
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
