import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP, GUTTER, SMALL_GAP } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import type { ScoreTable, ScoreTableRow } from "../../domain/scoreTable";
import { renderRowText } from "../../domain/shareText";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { AppText } from "../text/AppText";
import { FittedNumber } from "../text/FittedNumber";
import { FixedText } from "../text/FixedText";

const LABEL_WIDTH = 72;

/** Shows `table` black on white in both themes, as it is mailed and printed. */
export function ScoreTablePreview({ table }: { table: ScoreTable }): ReactNode {
  const colors = useColors();
  const { columnWidth } = useWindowLayout();
  const { headerRow, bodyRows, totalRow } = table;
  const cellWidth = (columnWidth - 2 * GUTTER - LABEL_WIDTH) / headerRow.cells.length;

  function renderRow(row: ScoreTableRow): ReactNode {
    const isTotal = row === totalRow;
    const weight = isTotal ? "bold" : "regular";
    const borderStyle = isTotal
      ? { borderTopWidth: 2, borderColor: colors.paperText }
      : { borderBottomWidth: 1, borderColor: colors.paperDivider };
    return (
      <View
        key={row.label}
        accessible
        aria-label={renderRowText(table, row)}
        style={[styles.row, borderStyle]}
      >
        <FixedText
          variant={isTotal ? "body" : "caption"}
          weight={weight}
          color={isTotal ? "paperText" : "paperTextMuted"}
          style={styles.label}
        >
          {row.label}
        </FixedText>
        {row.cells.map((text, seat) => (
          <View key={seat} style={styles.cell}>
            <FittedNumber
              text={text}
              availableWidth={cellWidth - 4}
              maxFontSize={isTotal ? 18 : 15}
              weight={weight}
              color={colors.paperText}
            />
          </View>
        ))}
      </View>
    );
  }

  return (
    <View style={[styles.page, { backgroundColor: colors.paperBackground }]}>
      <AppText role="heading" variant="title" color="paperText">
        {table.title}
      </AppText>
      <AppText
        variant="caption"
        color="paperTextMuted"
      >{`${table.date} · ${table.outcome}`}</AppText>
      <View aria-hidden style={[styles.row, styles.headerRow, { borderColor: colors.paperText }]}>
        <FixedText variant="caption" weight="semibold" color="paperTextMuted" style={styles.label}>
          {headerRow.label}
        </FixedText>
        {headerRow.cells.map((name, seat) => (
          <View key={seat} style={styles.cell}>
            <FixedText variant="caption" weight="bold" color="paperText">
              {name}
            </FixedText>
          </View>
        ))}
      </View>
      {bodyRows.map(renderRow)}
      {renderRow(totalRow)}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { padding: GUTTER, borderRadius: SMALL_GAP },
  row: { flexDirection: "row", alignItems: "center", minHeight: 34 },
  headerRow: { marginTop: GAP, borderBottomWidth: 2 },
  label: { width: LABEL_WIDTH },
  cell: { flex: 1, alignItems: "flex-end", paddingLeft: 4 },
});
