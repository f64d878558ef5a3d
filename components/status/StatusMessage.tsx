import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { GAP, GUTTER } from "../../constants/spacing";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { Button } from "../button/Button";
import { GradientCard } from "../card/GradientCard";
import { TiledWord } from "../letter-tile/TiledWord";
import { AppText } from "../text/AppText";

type StatusMessageProps = {
  /** The illustration, spelled in tiles. */
  tileWord: string;
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void };
};

/** An empty or failed state that fills the available height. */
export function StatusMessage({
  tileWord,
  title,
  description,
  action,
}: StatusMessageProps): ReactNode {
  const { columnWidth, isShort } = useWindowLayout();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <GradientCard style={!isShort && styles.illustration}>
        <TiledWord
          word={tileWord}
          maxTileSize={isShort ? 40 : 58}
          availableWidth={columnWidth - 4 * GAP}
        />
      </GradientCard>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      {description !== undefined && (
        <AppText color="textMuted" isCentered style={styles.description}>
          {description}
        </AppText>
      )}
      {action && <Button style={styles.action} {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: GAP },
  illustration: { marginBottom: GAP },
  description: { maxWidth: 440, paddingHorizontal: GUTTER },
  action: { minWidth: 180 },
});
