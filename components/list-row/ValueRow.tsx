import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../text/AppText";
import { rowStyles } from "./rowStyles";

export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={[rowStyles.row, styles.row]}>
      <AppText>{label}</AppText>
      <AppText color="textMuted">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", alignContent: "center", justifyContent: "space-between" },
});
