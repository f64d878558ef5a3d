import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SMALL_GAP } from "../../constants/spacing";
import type { KeypadKey } from "../../domain/keypad";
import { TransitionGuard } from "../screen/TransitionGuard";
import { KeypadButton } from "./KeypadButton";

type KeypadProps = { onPressKey: (key: KeypadKey) => void; onPass: () => void };

export function Keypad({ onPressKey, onPass }: KeypadProps): ReactNode {
  function renderDigit(digit: number): ReactNode {
    return (
      <KeypadButton
        key={digit}
        accessibleName={String(digit)}
        isDigit
        onPress={() => onPressKey(digit)}
      />
    );
  }

  return (
    <View style={styles.keypad}>
      <View style={styles.row}>
        {[1, 2, 3].map(renderDigit)}
        <KeypadButton
          accessibleName="Delete digit"
          icon="backspace"
          onPress={() => onPressKey("delete")}
        />
      </View>
      <View style={styles.row}>
        {[4, 5, 6].map(renderDigit)}
        <KeypadButton accessibleName="Plus" icon="add" onPress={() => onPressKey("plus")} />
      </View>
      <View style={styles.row}>
        {[7, 8, 9].map(renderDigit)}
        <KeypadButton accessibleName="Plus 50" label="+50" onPress={() => onPressKey("bonus")} />
      </View>
      <View style={styles.row}>
        <View style={[styles.row, styles.halfRow]}>
          <KeypadButton accessibleName="Change sign" label="±" onPress={() => onPressKey("sign")} />
          {renderDigit(0)}
        </View>
        <TransitionGuard style={[styles.row, styles.halfRow]}>
          <KeypadButton accessibleName="Pass" onPress={onPass} />
        </TransitionGuard>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: SMALL_GAP },
  row: { flexDirection: "row", gap: SMALL_GAP },
  halfRow: { flex: 1 },
});
