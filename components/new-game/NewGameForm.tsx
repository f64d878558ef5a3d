import { type ReactNode, useRef, useState } from "react";

import { PLAYER_COUNTS } from "../../domain/game";
import {
  addPlayer,
  type GameDraft,
  getDraftNames,
  getGameSetup,
  setDraftNames,
  setPlayerCount,
} from "../../domain/gameDraft";
import { resolveGameNames } from "../../domain/names";
import { useStartGame } from "../../hooks/useStartGame";
import { Button } from "../button/Button";
import { RowGroup } from "../card/RowGroup";
import { Section } from "../card/Section";
import { GameNameFields, type GameNameFieldsHandle } from "../form/GameNameFields";
import { TimerLengthRow } from "../list-row/TimerLengthRow";
import { Screen } from "../screen/Screen";
import { ScreenHeader } from "../screen/ScreenHeader";
import { TransitionGuard } from "../screen/TransitionGuard";
import { ScrollColumn } from "../scroll-column/ScrollColumn";
import { SegmentedControl } from "../segmented-control/SegmentedControl";
import { RecentPlayers } from "./RecentPlayers";

const PLAYER_COUNT_SEGMENTS = PLAYER_COUNTS.map((playerCount) => ({
  value: playerCount,
  label: String(playerCount),
  accessibleName: `${playerCount} players`,
}));

export function NewGameForm({ initialDraft }: { initialDraft: GameDraft }): ReactNode {
  const [draft, setDraft] = useState(initialDraft);
  const fieldsRef = useRef<GameNameFieldsHandle>(null);
  const startGame = useStartGame();
  const typedNames = getDraftNames(draft);
  const { playerNames } = resolveGameNames(typedNames);

  function submitForm(): void {
    if (fieldsRef.current?.validateFields()) {
      startGame(getGameSetup(draft));
    }
  }

  return (
    <Screen avoidsKeyboard>
      <ScreenHeader title="New game" />
      <ScrollColumn>
        <Section title="Players">
          <SegmentedControl
            accessibleName="Number of players"
            segments={PLAYER_COUNT_SEGMENTS}
            value={draft.playerCount}
            onChange={(playerCount) => setDraft(setPlayerCount(draft, playerCount))}
          />
        </Section>
        <GameNameFields
          ref={fieldsRef}
          names={typedNames}
          onChange={(names) => setDraft(setDraftNames(draft, names))}
        >
          <RecentPlayers draft={draft} onSelect={(name) => setDraft(addPlayer(draft, name))} />
          <Section title="Goes first">
            <SegmentedControl
              accessibleName="Goes first"
              segments={playerNames.map((name, seat) => ({ value: seat, label: name }))}
              value={draft.firstSeat}
              onChange={(firstSeat) => setDraft({ ...draft, firstSeat })}
            />
          </Section>
        </GameNameFields>
        <Section title="Turn timer">
          <RowGroup>
            <TimerLengthRow
              label="Time per turn"
              seconds={draft.timerSeconds}
              onChange={(timerSeconds) => setDraft({ ...draft, timerSeconds })}
            />
          </RowGroup>
        </Section>
      </ScrollColumn>
      <TransitionGuard>
        <Button label="Start" onPress={submitForm} />
      </TransitionGuard>
    </Screen>
  );
}
