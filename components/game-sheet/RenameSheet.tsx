import { type ReactNode, useRef, useState } from "react";

import { useGame } from "../../contexts/GameContext";
import { useSheetControls } from "../../contexts/SheetContext";
import { renameActiveGame } from "../../domain/activeGame";
import { resolveGameNames } from "../../domain/names";
import { useCommitUpdate } from "../../hooks/useCommitUpdate";
import { SheetTitle } from "../bottom-sheet/SheetTitle";
import { Button } from "../button/Button";
import { GameNameFields, type GameNameFieldsHandle } from "../form/GameNameFields";
import { ScrollColumn } from "../scroll-column/ScrollColumn";

export function RenameSheet(): ReactNode {
  const { title, players } = useGame();
  const { closeSheet } = useSheetControls();
  const commitUpdate = useCommitUpdate();
  const fieldsRef = useRef<GameNameFieldsHandle>(null);
  const [names, setNames] = useState({ title, playerNames: players.map(({ name }) => name) });

  function saveNames(): void {
    if (fieldsRef.current?.validateFields()) {
      commitUpdate(
        (activeGame, clock) => renameActiveGame(activeGame, resolveGameNames(names), clock),
        closeSheet,
      );
    }
  }

  return (
    <>
      <ScrollColumn>
        <SheetTitle title="Rename players" />
        <GameNameFields ref={fieldsRef} names={names} onChange={setNames} />
      </ScrollColumn>
      <Button label="Save" onPress={saveNames} />
    </>
  );
}
