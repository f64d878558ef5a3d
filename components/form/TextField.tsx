import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { MIN_TARGET_SIZE } from "../../constants/spacing";
import { MAX_TEXT_SCALE, TEXT_STYLES } from "../../constants/typography";
import { useScrollTarget } from "../../contexts/ScrollTargetContext";
import { useColors } from "../../contexts/ThemeContext";

const ERROR_TEXT_CLEARANCE = 36;

export type TextFieldHandle = { focus: () => void };

export type TextFieldProps = Omit<TextInputProps, "onFocus" | "onBlur"> & {
  accessibleName: string;
  /** The height below the field that also stays visible above the keyboard. */
  clearanceBelow?: number;
  onFocusChange?: (isFocused: boolean) => void;
  ref?: Ref<TextFieldHandle>;
};

/** An unframed text input. It must be inside a `ScrollColumn`. */
export function TextField({
  accessibleName,
  clearanceBelow = ERROR_TEXT_CLEARANCE,
  onFocusChange,
  ref,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);
  useScrollTarget(inputRef, isFocused, clearanceBelow);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={accessibleName}
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      onFocus={() => handleFocusChange(true)}
      onBlur={() => handleFocusChange(false)}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
