import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SMALL_GAP } from "../../constants/spacing";
import { AppText } from "../text/AppText";

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="sectionLabel" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SMALL_GAP, paddingTop: SMALL_GAP },
  title: { paddingHorizontal: 4 },
});
