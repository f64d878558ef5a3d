import type { ReactNode, Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";

import { MIN_TARGET_SIZE } from "../../constants/spacing";

type TouchableProps = Omit<PressableProps, "style" | "onPress"> & {
  ref?: Ref<View>;
  accessibleName: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a name, the minimum target size and press feedback. */
export function Touchable({
  accessibleName,
  onPress,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
