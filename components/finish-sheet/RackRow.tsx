import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { CONTROL_RADIUS, GAP, SMALL_GAP } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import { formatPoints, formatSignedPoints } from "../../domain/numbers";
import { isNumericRack, parseRack } from "../../domain/racks";
import type { Standing } from "../../domain/standings";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { TextField, type TextFieldProps } from "../form/TextField";
import { PlayerTile } from "../letter-tile/PlayerTile";
import { fitsOneTileRow, TiledWord } from "../letter-tile/TiledWord";
import { AppText } from "../text/AppText";
import { ErrorText } from "../text/ErrorText";
import { FittedNumber } from "../text/FittedNumber";

const TOTAL_WIDTH = 48;
const FIELD_WIDTH_RATIO = 0.44;
/** With large text, the name has a line of its own, which leaves more width for the field. */
const LARGE_TEXT_FIELD_WIDTH_RATIO = 0.68;

type RackRowProps = Omit<TextFieldProps, "accessibleName"> & {
  value: string;
  /** The player's standing if the game is finished with the racks as typed. */
  standing: Standing;
  adjustment: number;
  hasGoneOut: boolean;
};

/** One player's rack field and final total. Tiles cover the unfocused field if they fit. */
export function RackRow({
  standing: { seat, name, total },
  adjustment,
  hasGoneOut,
  ...fieldProps
}: RackRowProps): ReactNode {
  const colors = useColors();
  const { columnWidth, hasLargeText } = useWindowLayout();
  const [isFocused, setIsFocused] = useState(false);
  const { rack, errorMessage } = parseRack(fieldProps.value);
  const fieldWidthRatio = hasLargeText ? LARGE_TEXT_FIELD_WIDTH_RATIO : FIELD_WIDTH_RATIO;
  const fieldWidth = Math.round(columnWidth * fieldWidthRatio);
  const tilesWidth = fieldWidth - SMALL_GAP;
  const hasLetters = rack !== "" && !isNumericRack(rack);
  const showsTiles = !isFocused && hasLetters && fitsOneTileRow(rack, tilesWidth);
  const fieldStyle = [styles.field, { backgroundColor: colors.screenBackground }];

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={[styles.player, hasLargeText && styles.fullWidth]}>
          <PlayerTile name={name} seat={seat} size={28} />
          <AppText weight="semibold" numberOfLines={1}>
            {name}
          </AppText>
        </View>
        <View style={[styles.row, { width: fieldWidth }]}>
          <TextField
            accessibleName={`${name}’s leftover tiles`}
            placeholder={hasGoneOut ? "Went out" : "No tiles"}
            autoCapitalize="characters"
            onFocusChange={setIsFocused}
            style={fieldStyle}
            {...fieldProps}
          />
          {showsTiles && (
            <View style={[fieldStyle, styles.tiles]}>
              <TiledWord word={rack} maxTileSize={34} availableWidth={tilesWidth} />
            </View>
          )}
        </View>
        <View
          accessible
          aria-label={`${name}, final total ${formatPoints(total)}`}
          style={styles.total}
        >
          <FittedNumber
            text={formatPoints(total)}
            availableWidth={TOTAL_WIDTH}
            maxFontSize={20}
            weight="semibold"
            color={colors.textPrimary}
          />
          {adjustment !== 0 && (
            <FittedNumber
              text={formatSignedPoints(adjustment)}
              availableWidth={TOTAL_WIDTH}
              maxFontSize={14}
              weight="regular"
              color={adjustment > 0 ? colors.successText : colors.errorText}
            />
          )}
        </View>
      </View>
      {errorMessage !== null && <ErrorText>{errorMessage}</ErrorText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4, padding: GAP },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 6,
  },
  player: { flex: 1, flexDirection: "row", alignItems: "center", gap: SMALL_GAP },
  fullWidth: { minWidth: "100%" },
  field: { minHeight: 48, paddingHorizontal: 10, borderRadius: CONTROL_RADIUS },
  tiles: {
    position: "absolute",
    inset: 0,
    flexDirection: "row",
    paddingHorizontal: 4,
    pointerEvents: "none",
  },
  total: { width: TOTAL_WIDTH, alignItems: "flex-end" },
});
