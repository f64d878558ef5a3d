import { StyleSheet } from "react-native";

import { GRID_LABEL_WIDTH } from "../../constants/spacing";

export const gridStyles = StyleSheet.create({
  row: { flexDirection: "row" },
  labelColumn: { width: GRID_LABEL_WIDTH, alignItems: "center", justifyContent: "center" },
  seatColumn: { flex: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: 2 },
});
