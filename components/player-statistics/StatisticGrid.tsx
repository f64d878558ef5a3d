import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP } from "../../constants/spacing";
import type { Statistic } from "../../domain/playerStatisticsText";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { AppText } from "../text/AppText";

export function StatisticGrid({ statistics }: { statistics: Statistic[] }): ReactNode {
  const { hasLargeText } = useWindowLayout();
  return (
    <View style={styles.grid}>
      {statistics.map(({ label, value }) => (
        <View
          key={label}
          style={[styles.statistic, hasLargeText ? styles.naturalWidth : styles.equalWidth]}
        >
          <AppText variant="title">{value}</AppText>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: GAP },
  statistic: { flexGrow: 1 },
  naturalWidth: { paddingRight: GAP },
  equalWidth: { flexBasis: 0 },
});
