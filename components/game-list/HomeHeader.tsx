import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SMALL_GAP } from "../../constants/spacing";
import { IconButton } from "../button/IconButton";
import { LetterTile } from "../letter-tile/LetterTile";
import { AppText } from "../text/AppText";

export function HomeHeader(): ReactNode {
  return (
    <View style={styles.header}>
      <LetterTile label="T" points={1} size={36} />
      <AppText role="heading" variant="display" allowFontScaling={false} style={styles.logotype}>
        Tallyword
      </AppText>
      <IconButton
        icon="dictionary"
        accessibleName="Dictionary"
        onPress={() => router.navigate("/dictionary")}
      />
      <IconButton
        icon="settings"
        accessibleName="Settings"
        onPress={() => router.navigate("/settings")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SMALL_GAP, minHeight: 46 },
  logotype: { flex: 1 },
});
