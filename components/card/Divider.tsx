import type { ReactNode } from "react";
import { View } from "react-native";

import { useColors } from "../../contexts/ThemeContext";

export function Divider(): ReactNode {
  const { divider } = useColors();
  return <View style={{ height: 1, backgroundColor: divider }} />;
}
