import type { ReactNode } from "react";

import { useColors } from "../../contexts/ThemeContext";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";
import { rowStyles } from "./rowStyles";

type ActionRowProps = {
  label: string;
  leading?: ReactNode;
  hasChevron?: boolean;
  onPress: () => void;
};

export function ActionRow({ label, leading, hasChevron, onPress }: ActionRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      accessibleName={label}
      onPress={onPress}
      style={rowStyles.row}
      pressedStyle={{ backgroundColor: colors.highlightBackground }}
    >
      {leading}
      <AppText style={rowStyles.label}>{label}</AppText>
      {hasChevron && <Icon name="forward" color={colors.textMuted} size={14} />}
    </Touchable>
  );
}
