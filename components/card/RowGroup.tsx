import { Children, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "./Card";
import { Divider } from "./Divider";

/** A card with a divider between each two of its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0 },
});
