import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import { ScrollColumn } from "../scroll-column/ScrollColumn";
import { type Segment, SegmentedControl } from "../segmented-control/SegmentedControl";
import { ChallengePanel } from "./ChallengePanel";
import { LookupPanel } from "./LookupPanel";

type DictionaryMode = "lookup" | "challenge";

const MODE_SEGMENTS: Segment<DictionaryMode>[] = [
  { value: "lookup", label: "Look up" },
  { value: "challenge", label: "Challenge" },
];

type DictionaryPanelProps = {
  /** Scrolls with the content, which leaves room for the verdict above the keyboard. */
  header?: ReactNode;
  onOpenTwoLetterWords: () => void;
  onOpenChallenge?: () => void;
};

/** The dictionary, as both the screen and the sheet over a game show it. */
export function DictionaryPanel({
  header,
  onOpenTwoLetterWords,
  onOpenChallenge,
}: DictionaryPanelProps): ReactNode {
  const [mode, setMode] = useState<DictionaryMode>("lookup");
  const [lookupText, setLookupText] = useState("");
  const [challengeText, setChallengeText] = useState("");

  function selectMode(newMode: DictionaryMode): void {
    setMode(newMode);
    if (newMode === "challenge") {
      onOpenChallenge?.();
    }
  }

  function openTwoLetterWords(): void {
    Keyboard.dismiss();
    onOpenTwoLetterWords();
  }

  return (
    <ScrollColumn>
      {header}
      <SegmentedControl
        accessibleName="Kind of check"
        segments={MODE_SEGMENTS}
        value={mode}
        onChange={selectMode}
      />
      {mode === "lookup" ? (
        <LookupPanel
          text={lookupText}
          onChangeText={setLookupText}
          onOpenTwoLetterWords={openTwoLetterWords}
        />
      ) : (
        <ChallengePanel text={challengeText} onChangeText={setChallengeText} />
      )}
    </ScrollColumn>
  );
}
