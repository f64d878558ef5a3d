import { type ReactNode, useRef } from "react";
import { StyleSheet } from "react-native";

import { GUTTER, SMALL_GAP } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import { IconButton } from "../button/IconButton";
import { Card } from "../card/Card";
import { TextField, type TextFieldHandle, type TextFieldProps } from "../form/TextField";
import { Icon } from "../icon/Icon";

type SearchFieldProps = TextFieldProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(fieldProps: SearchFieldProps): ReactNode {
  const { textMuted } = useColors();
  const fieldRef = useRef<TextFieldHandle>(null);

  function clearText(): void {
    fieldProps.onChangeText("");
    fieldRef.current?.focus();
  }

  return (
    <Card style={styles.field}>
      <Icon name="search" color={textMuted} />
      <TextField
        ref={fieldRef}
        autoFocus
        // In landscape, Android's full-screen editor would cover the verdict.
        disableFullscreenUI
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
        {...fieldProps}
      />
      {fieldProps.value !== "" && (
        <IconButton icon="clear" accessibleName="Clear text" onPress={clearText} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SMALL_GAP,
    padding: 0,
    paddingLeft: GUTTER,
    paddingRight: 6,
  },
  input: { minHeight: 56, fontSize: 22 },
});
