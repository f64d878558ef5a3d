import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../text/AppText";

type SheetTitleProps = { title: string; description?: string };

export function SheetTitle({ title, description }: SheetTitleProps): ReactNode {
  return (
    <View>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      {description !== undefined && (
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      )}
    </View>
  );
}
