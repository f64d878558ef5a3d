import { type ReactNode, useState } from "react";

import { useGame } from "../../contexts/GameContext";
import { useSheetControls } from "../../contexts/SheetContext";
import { setTimerLength } from "../../domain/activeGame";
import { useCommitUpdate } from "../../hooks/useCommitUpdate";
import { SheetTitle } from "../bottom-sheet/SheetTitle";
import { Button } from "../button/Button";
import { RowGroup } from "../card/RowGroup";
import { TimerLengthRow } from "../list-row/TimerLengthRow";
import { ScrollColumn } from "../scroll-column/ScrollColumn";

export function TimerLengthSheet(): ReactNode {
  const { timerSeconds } = useGame();
  const { closeSheet } = useSheetControls();
  const commitUpdate = useCommitUpdate();
  const [seconds, setSeconds] = useState(timerSeconds);

  function saveTimerLength(): void {
    commitUpdate((activeGame, clock) => setTimerLength(activeGame, seconds, clock), closeSheet);
  }

  return (
    <>
      <ScrollColumn>
        <SheetTitle
          title="Timer length"
          description="A new length resets the timer. Below 00:30 is off."
        />
        <RowGroup>
          <TimerLengthRow label="Time per turn" seconds={seconds} onChange={setSeconds} />
        </RowGroup>
      </ScrollColumn>
      <Button label="Save" onPress={saveTimerLength} />
    </>
  );
}
