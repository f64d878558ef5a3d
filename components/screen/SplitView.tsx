import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP } from "../../constants/spacing";

type SplitViewProps = { mainPane: ReactNode; sidePaneWidth: number; children: ReactNode };

/** Two panes side by side. `children` form the side pane, and `mainPane` fills the other one. */
export function SplitView({ mainPane, sidePaneWidth, children }: SplitViewProps): ReactNode {
  return (
    <View style={styles.panes}>
      {mainPane}
      <View style={[styles.sidePane, { width: sidePaneWidth }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row", gap: GAP },
  sidePane: { justifyContent: "flex-end", gap: GAP },
});
