import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { GUTTER } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { rowStyles } from "../list-row/rowStyles";
import { AppText } from "../text/AppText";

type LicenseRowProps = { name: string; use: string; notice: string };

/** A third-party source. A press expands its license notice. */
export function LicenseRow({ name, use, notice }: LicenseRowProps): ReactNode {
  const { textMuted } = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        accessibleName={`${name}, ${use}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={rowStyles.row}
      >
        <View style={rowStyles.label}>
          <AppText weight="semibold">{name}</AppText>
          <AppText variant="caption" color="textMuted">
            {use}
          </AppText>
        </View>
        <Icon name={isExpanded ? "subtract" : "add"} color={textMuted} size={18} />
      </Touchable>
      {isExpanded && (
        <AppText variant="caption" selectable style={styles.notice}>
          {notice}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
