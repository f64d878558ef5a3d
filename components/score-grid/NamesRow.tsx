import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SMALL_GAP } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import type { Player } from "../../domain/game";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { PlayerTile } from "../letter-tile/PlayerTile";
import { FixedText } from "../text/FixedText";
import { gridStyles } from "./gridStyles";

export function NamesRow({ players }: { players: Player[] }): ReactNode {
  const colors = useColors();
  const { isShort } = useWindowLayout();
  return (
    <View style={[gridStyles.row, styles.row, { borderColor: colors.divider }]}>
      <View aria-hidden style={gridStyles.labelColumn}>
        <FixedText variant="footnote" color="textMuted">
          Turn
        </FixedText>
      </View>
      {players.map(({ name }, seat) => (
        <View key={seat} style={[gridStyles.seatColumn, styles.player]}>
          {!isShort && <PlayerTile name={name} seat={seat} size={28} />}
          <FixedText
            weight="semibold"
            style={[styles.name, isShort && { color: colors.seatColors[seat] }]}
          >
            {name}
          </FixedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SMALL_GAP, borderBottomWidth: 1 },
  player: { gap: 2 },
  name: { fontSize: 15, lineHeight: 20 },
});
