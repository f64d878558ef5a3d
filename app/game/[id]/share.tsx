import type { ReactNode } from "react";

import { Screen } from "../../../components/screen/Screen";
import { ScreenHeader } from "../../../components/screen/ScreenHeader";
import { ScrollColumn } from "../../../components/scroll-column/ScrollColumn";
import { ScoreTablePreview } from "../../../components/share/ScoreTablePreview";
import { ShareButtons } from "../../../components/share/ShareButtons";
import { AppText } from "../../../components/text/AppText";
import { useGame } from "../../../contexts/GameContext";
import { getScoreTable } from "../../../domain/scoreTable";

export default function ShareScreen(): ReactNode {
  const table = getScoreTable(useGame());
  return (
    <Screen>
      <ScreenHeader title="Share scores" />
      <ScrollColumn>
        <ScoreTablePreview table={table} />
        {table.remainingRows.length > 0 && (
          <AppText variant="caption" color="textMuted" isCentered>
            Printing adds empty rows for the turns to come.
          </AppText>
        )}
      </ScrollColumn>
      <ShareButtons />
    </Screen>
  );
}
