import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../button/IconButton";
import { AppText } from "../text/AppText";
import { TransitionGuard } from "./TransitionGuard";

const BACK_BUTTON_NAMES = { back: "Back", close: "Close" };

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  backIcon?: keyof typeof BACK_BUTTON_NAMES;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
};

function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}

export function ScreenHeader({
  title,
  subtitle,
  subtitleLineCount = 1,
  backIcon = "back",
  children,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <TransitionGuard>
        <IconButton
          icon={backIcon}
          accessibleName={BACK_BUTTON_NAMES[backIcon]}
          onPress={navigateBack}
        />
      </TransitionGuard>
      <View style={styles.titles}>
        <AppText role="heading" variant="title" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 6, minHeight: 46 },
  titles: { flex: 1, paddingLeft: 4 },
});
