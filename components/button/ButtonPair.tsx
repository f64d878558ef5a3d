import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SMALL_GAP } from "../../constants/spacing";
import { Button } from "./Button";

type ButtonAction = { label: string; onPress: () => void };

type ButtonPairProps = { secondary: ButtonAction; primary: ButtonAction };

/** Two buttons in a row. They wrap onto two rows when their labels do not fit. */
export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactNode {
  return (
    <View style={styles.row}>
      <Button variant="secondary" style={styles.secondary} {...secondary} />
      <Button style={styles.primary} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SMALL_GAP },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 3 },
});
