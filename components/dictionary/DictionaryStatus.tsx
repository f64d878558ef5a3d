import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SMALL_GAP } from "../../constants/spacing";
import type { PendingResult } from "../../hooks/useAsyncResult";
import { Button } from "../button/Button";
import { LoadingIndicator } from "../status/LoadingIndicator";
import { AppText } from "../text/AppText";
import { ErrorText } from "../text/ErrorText";

/** Shown instead of a verdict while the dictionary loads, or after it has failed. */
export function DictionaryStatus({ result }: { result: PendingResult }): ReactNode {
  if (result.status === "loading") {
    return <LoadingIndicator label="Getting the dictionary ready…" />;
  }
  return (
    <View style={styles.failure}>
      <ErrorText variant="title" isCentered>
        Couldn’t open the dictionary
      </ErrorText>
      <AppText variant="caption" color="textMuted" isCentered>
        Check that this device has some free storage.
      </AppText>
      <Button label="Retry" isCompact onPress={result.reload} style={styles.retry} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: "center", gap: SMALL_GAP },
  retry: { minWidth: 140, marginTop: 4 },
});
