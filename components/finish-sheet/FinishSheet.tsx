import { router } from "expo-router";
import { type ReactNode, useRef, useState } from "react";

import { useGame } from "../../contexts/GameContext";
import { useSettings } from "../../contexts/SettingsContext";
import { useSheetControls } from "../../contexts/SheetContext";
import { finishActiveGame } from "../../domain/activeGame";
import { replaceAt } from "../../domain/arrays";
import { finishGame, type RackRule } from "../../domain/game";
import { summarizeGame } from "../../domain/gameSummary";
import { describeEnding, getOutSeat, isValidRackSet, parseRack } from "../../domain/racks";
import { getAppliedAdjustments, getStandings } from "../../domain/standings";
import { useCommitUpdate } from "../../hooks/useCommitUpdate";
import { SheetTitle } from "../bottom-sheet/SheetTitle";
import { Button } from "../button/Button";
import { RowGroup } from "../card/RowGroup";
import type { TextFieldHandle } from "../form/TextField";
import { TransitionGuard } from "../screen/TransitionGuard";
import { ScrollColumn } from "../scroll-column/ScrollColumn";
import { type Segment, SegmentedControl } from "../segmented-control/SegmentedControl";
import { AppText } from "../text/AppText";
import { ErrorText } from "../text/ErrorText";
import { RackRow } from "./RackRow";

const RULE_SEGMENTS: Segment<RackRule>[] = [
  { value: "home", label: "Home rules" },
  { value: "club", label: "Club rules" },
];

export function FinishSheet(): ReactNode {
  const game = useGame();
  const { settings, updateSettings } = useSettings();
  const { closeSheet } = useSheetControls();
  const commitUpdate = useCommitUpdate();
  const fieldsRef = useRef<(TextFieldHandle | null)[]>([]);
  const [rackTexts, setRackTexts] = useState(game.players.map((player) => player.finalRack));
  const [rackRule, setRackRule] = useState(game.rackRule ?? settings.defaultRackRule);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const lastSeat = game.players.length - 1;
  const parsedRacks = rackTexts.map(parseRack);
  const invalidSeat = parsedRacks.findIndex(({ errorMessage }) => errorMessage !== null);
  const finalRacks = parsedRacks.map(({ rack }) => (invalidSeat === -1 ? rack : ""));
  const ending = { finalRacks, rackRule };
  const preview = summarizeGame(finishGame(game, ending, game.updatedAt));

  function showResults(): void {
    updateSettings({ defaultRackRule: rackRule });
    closeSheet();
    router.navigate(`/game/${game.id}/results`);
  }

  function submitEnding(): void {
    setHasSubmitted(true);
    if (invalidSeat !== -1) {
      fieldsRef.current[invalidSeat]?.focus();
    } else if (isValidRackSet(finalRacks)) {
      commitUpdate((activeGame, clock) => finishActiveGame(activeGame, ending, clock), showResults);
    }
  }

  return (
    <>
      <ScrollColumn>
        <SheetTitle
          title="Finish game"
          description="Type each rack’s tiles (? for a blank) or points, or leave them all empty to keep the totals as they are."
        />
        <RowGroup>
          {getStandings(preview).map((standing, seat) => (
            <RackRow
              key={seat}
              ref={(field) => {
                fieldsRef.current[seat] = field;
              }}
              standing={standing}
              adjustment={getAppliedAdjustments(preview)?.[seat] ?? 0}
              hasGoneOut={seat === getOutSeat(finalRacks)}
              value={rackTexts[seat]}
              returnKeyType={seat < lastSeat ? "next" : "done"}
              submitBehavior={seat < lastSeat ? "submit" : "blurAndSubmit"}
              onChangeText={(text) => setRackTexts(replaceAt(rackTexts, seat, text))}
              onSubmitEditing={() => fieldsRef.current[seat + 1]?.focus()}
            />
          ))}
        </RowGroup>
        <SegmentedControl
          accessibleName="Rule for leftover tiles"
          segments={RULE_SEGMENTS}
          value={rackRule}
          onChange={setRackRule}
        />
        <AppText variant="caption" color="textMuted" isCentered>
          {describeEnding(ending, game.players)}
        </AppText>
      </ScrollColumn>
      {hasSubmitted && !isValidRackSet(finalRacks) && (
        <ErrorText isCentered>Only one player can go out. Fill in the other racks.</ErrorText>
      )}
      <TransitionGuard>
        <Button label="Finish game" onPress={submitEnding} />
      </TransitionGuard>
    </>
  );
}
