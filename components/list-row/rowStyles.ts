import { StyleSheet } from "react-native";

import { GAP, GUTTER, LIST_ROW_HEIGHT, SMALL_GAP } from "../../constants/spacing";

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: GAP,
    minHeight: LIST_ROW_HEIGHT,
    paddingHorizontal: GUTTER,
    paddingVertical: SMALL_GAP,
  },
  label: { flex: 1 },
});
